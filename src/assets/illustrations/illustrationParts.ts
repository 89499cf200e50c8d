import type { EmblemShape } from "../../types/emblem";
import { drawCircle, drawPines, drawSparkles } from "./emblemPaths";

export const ARCH_OUTLINE = "M10 146V72a70 70 0 0 1 140 0v74q0 12-12 12H22q-12 0-12-12Z";

export const palette = {
  cream: "#FFF3D6",
  gold: "#F2B84B",
  orange: "#E2762F",
  wood: "#B9743F",
  darkWood: "#6E3F28",
  teal: "#13B3AC",
  mint: "#7FF0DC",
  forest: "#1F5A61",
  ground: "#143A42",
  ink: "#0F2A31",
};

export const skies = {
  dawn: ["#3F7FA0", "#F2BFA5", "#FFE3B0", "#FFE3B0"],
  day: ["#2F7FA3", "#8CC7CF", "#F6EBCB", "#F6EBCB"],
  dusk: ["#4A3670", "#C9627A", "#FFB877", "#FFD596"],
  night: ["#1B2F58", "#27557A", "#4A8F9A", "#4A8F9A"],
};

export const stars: EmblemShape = {
  d: drawSparkles([44, 34, 3], [70, 17, 2], [124, 46, 2.5], [26, 64, 2], [138, 72, 1.8]),
  fill: palette.cream,
};

export const ground: EmblemShape = { d: "M0 136Q70 122 160 134V160H0Z", fill: palette.ground };

export const framingPines: EmblemShape = {
  d: drawPines([17, 146, 68], [32, 140, 38], [144, 144, 58], [131, 138, 30]),
  fill: palette.ground,
};

export function createSun(x: number, y: number, radius: number): EmblemShape[] {
  return [
    { d: drawCircle(x, y, radius * 1.7), fill: palette.cream, opacity: 0.2 },
    { d: drawCircle(x, y, radius), fill: palette.cream },
  ];
}

export function createHills(farColor: string, nearColor: string): EmblemShape[] {
  return [
    { d: "M0 104L24 88L40 97L62 82L92 103L120 86L138 96L160 88V160H0Z", fill: farColor },
    { d: "M0 112Q30 102 66 114T160 108V160H0Z", fill: nearColor },
  ];
}

/** Creates a snow-capped peak with its summit at (80, 56), lit from the left. */
export function createPeak(litColor: string, shadeColor: string): EmblemShape[] {
  return [
    { d: "M0 128L34 96L44 101L80 56L106 88L116 84L160 124V160H0Z", fill: shadeColor },
    { d: "M0 128L34 96L44 101L80 56L76 84L86 100L72 140H0Z", fill: litColor },
    { d: "M80 56L100 81L91 78L87 88L77 78Z", fill: "#C8D5EE" },
    { d: "M80 56L76 86L70 78L58 84Z", fill: "#FFF6EA" },
  ];
}
