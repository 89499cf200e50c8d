import type { HexColor, Layer, Paint, Shape } from "../../../types/scene";
import { getBounds } from "./geometry";
import { drawBoxes } from "./shapes";

/** A color, or a gradient from the top of the shape to `bottomY` (by default, its bottom). */
type Fill = HexColor | readonly [top: HexColor, bottom: HexColor, bottomY?: number];

function createPaint(fill: Fill, shape: Shape): Paint {
  if (typeof fill === "string") {
    return { kind: "solid", color: fill };
  }
  const { top, bottom } = getBounds(shape);
  return {
    kind: "vertical",
    stops: [
      { y: top, color: fill[0] },
      { y: fill[2] ?? bottom, color: fill[1] },
    ],
  };
}

/** Merges `shapes` into one path. */
export function createLayer(fill: Fill, ...shapes: Shape[]): Layer {
  const shape = shapes.flat();
  return { shape, paint: createPaint(fill, shape), isDetail: false };
}

/** Creates a layer that thumbnails omit. */
export function createDetail(fill: Fill, ...shapes: Shape[]): Layer {
  return { ...createLayer(fill, ...shapes), isDetail: true };
}

/** Creates a detail layer of light that fades from `color` at `x,y` to transparent at `radius`. */
export function createGlow(color: HexColor, x: number, y: number, radius: number): Layer {
  return {
    shape: drawBoxes(`${x - radius},${y - radius},${radius * 2}`),
    paint: { kind: "radial", color, center: [x, y], radius },
    isDetail: true,
  };
}
