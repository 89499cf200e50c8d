/** One SVG path. A shape without `fill` is not filled; strokes have round caps and joins. */
export interface EmblemShape {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
}

/** A small framed picture, an illustration or a badge, in a view box of 160 by 160 units. */
export interface Emblem {
  /** The path that clips `skyColors` and `shapes`. */
  outline: string;
  /** Evenly spaced gradient stops, from top to bottom. */
  skyColors: string[];
  shapes: EmblemShape[];
  /** Drawn last and not clipped. */
  frameShapes?: EmblemShape[];
}
