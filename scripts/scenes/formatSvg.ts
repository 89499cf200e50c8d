import { getScene } from "../../src/assets/scenes/getScene";
import {
  composeScene,
  composeThumbnail,
  type Drawing,
} from "../../src/components/Scene/composition";
import { formatViewBox, getGradient, getPathData } from "../../src/components/Scene/svgAttributes";
import { darkTheme } from "../../src/theme/themes";
import type { HexColor, Layer } from "../../src/types/scene";

let gradientCount = 0;

function formatLayer({ shape, paint }: Layer): string {
  if (paint.kind === "solid") {
    return `<path d="${getPathData(shape)}" fill="${paint.color}"/>`;
  }
  const id = `gradient${gradientCount++}`;
  const tag = paint.kind === "radial" ? "radialGradient" : "linearGradient";
  const { attributes, stops } = getGradient(paint);
  return [
    `<${tag} id="${id}" gradientUnits="userSpaceOnUse"`,
    ...Object.entries(attributes).map(([name, value]) => ` ${name}="${value}"`),
    ">",
    ...stops.map(
      stop =>
        `<stop offset="${stop.offset}" stop-color="${stop.stopColor}" stop-opacity="${stop.stopOpacity}"/>`,
    ),
    `</${tag}><path d="${getPathData(shape)}" fill="url(#${id})"/>`,
  ].join("");
}

function formatDrawing({ viewBox, layers }: Drawing, width: number, height: number): string {
  return `<svg width="${width}" height="${height}" viewBox="${formatViewBox(viewBox)}"
    preserveAspectRatio="xMidYMid slice">${layers.map(formatLayer).join("")}</svg>`;
}

/** Returns the markup of the drawing that `ParkScene` renders in the dark theme. */
export function formatSceneSvg(parkId: string, width: number, height: number): string {
  const frame = { width, height, overlayHeight: 0 };
  const groundColor = darkTheme.colors.background as HexColor;
  return formatDrawing(composeScene(getScene(parkId), frame, groundColor), width, height);
}

/** Returns the markup of the drawing that `ParkThumbnail` renders. */
export function formatThumbnailSvg(parkId: string, width: number, height: number): string {
  return formatDrawing(composeThumbnail(getScene(parkId)), width, height);
}
