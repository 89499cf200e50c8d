import type { Point, Shape } from "../../../types/scene";
import { interpolatePoint } from "../kit/geometry";
import { hashPoint } from "../kit/random";

const COLUMN_COUNT = 24;
const ROW_COUNT = 11;
const CELL_WIDTH = 19;
const CELL_HEIGHT = 14;
/** The fraction of a cell that its hollow covers; the rest is calcite fin. */
const HOLLOW_RATIO = 0.84;

/** Draws the hollows of an irregular calcite lattice across the artboard, from `topY` down. */
export function drawBoxwork(topY: number): Shape {
  const getVertex = (column: number, row: number): Point => [
    (column - 2 + hashPoint([column, row]) * 0.7 + (row % 2) * 0.3) * CELL_WIDTH,
    topY + (row + hashPoint([row, column]) * 0.7) * CELL_HEIGHT,
  ];
  return Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => {
    const column = index % COLUMN_COUNT;
    const row = Math.floor(index / COLUMN_COUNT);
    const topLeft = getVertex(column, row);
    const bottomRight = getVertex(column + 1, row + 1);
    const center = interpolatePoint(topLeft, bottomRight, 0.5);
    return [topLeft, getVertex(column + 1, row), bottomRight, getVertex(column, row + 1)].map(
      vertex => interpolatePoint(center, vertex, HOLLOW_RATIO),
    );
  });
}
