import type { EmblemShape } from "../../types/emblem";

interface Metal {
  dark: string;
  base: string;
  light: string;
}

export const metals = {
  bronze: { dark: "#7A4524", base: "#CC8850", light: "#F5C596" },
  silver: { dark: "#5F7380", base: "#BCCBD3", light: "#FFFFFF" },
  gold: { dark: "#9A6410", base: "#F2B84B", light: "#FFEDB5" },
} satisfies Record<string, Metal>;

export const NUMBER_COLOR = "#FFF6E0";

export const LOCK_PATH =
  "M66 55v-8a14 14 0 0 1 28 0v8q6 0 6 6v17q0 6-6 6H66q-6 0-6-6V61q0-6 6-6Zm7 0h14v-8a7 7 0 0 0-14 0Z";

/** Creates the raised metal edge of a pin along `outline`. */
export function createRim(outline: string, metal: Metal): EmblemShape[] {
  return [
    { d: outline, stroke: metal.dark, strokeWidth: 10 },
    { d: outline, stroke: metal.base, strokeWidth: 7 },
    { d: outline, stroke: metal.light, strokeWidth: 1.6, transform: "translate(-0.6 -1)" },
  ];
}

/** Creates the dark enamel field that carries the number. */
export function createNumberField(color: string, metal: Metal): EmblemShape {
  return { d: "M-5 96Q80 80 165 96V165H-5Z", fill: color, stroke: metal.base, strokeWidth: 3 };
}

/**
 * Draws a star around the center of the view box. `edgeCommand` joins adjacent vertices:
 * "L" for straight edges, or the start of an arc command for scallops.
 */
export function drawRosette(vertexCount: number, radii: number[], edgeCommand = "L"): string {
  const vertices = Array.from({ length: vertexCount + 1 }, (_, index) => {
    const radius = radii[index % radii.length] ?? 0;
    const angleRad = (2 * Math.PI * index) / vertexCount;
    const x = 80 + radius * Math.sin(angleRad);
    const y = 80 - radius * Math.cos(angleRad);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${vertices.join(edgeCommand)}Z`;
}
