import type { Shape } from "../../../types/scene";
import { drawPath, translateShape } from "../kit";
import { parseTuples } from "../kit/geometry";

/** Draws a round-headed opening for each `x,y,width,height` tuple. */
export function drawArches(arches: string): Shape {
  return parseTuples(arches).flatMap(([x, y, width = 1, height = width]) => {
    const [right, bottom] = [x + width, y + height];
    const [springY, controlY] = [y + width / 2, y - width / 6];
    return drawPath(
      `${x},${bottom} ${x},${springY} C${x},${controlY} ${right},${controlY} ${right},${springY} ${right},${bottom}`,
    );
  });
}

/** Draws `count` copies of `shape`, each offset from the previous one by `deltaX` and `deltaY`. */
export function repeatShape(shape: Shape, count: number, deltaX: number, deltaY = 0): Shape {
  return Array.from({ length: count }, (_, index) =>
    translateShape(shape, index * deltaX, index * deltaY),
  ).flat();
}
