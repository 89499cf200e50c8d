/** Artboard units; y increases downward. */
export type Point = readonly [x: number, y: number];

export type Polygon = readonly Point[];

/** The union of its polygons, rendered as one SVG path. */
export type Shape = readonly Polygon[];

/** `#RRGGBB` or `#RRGGBBAA`. */
export type HexColor = `#${string}`;

interface GradientStop {
  y: number;
  color: HexColor;
}

export type Paint =
  | { kind: "solid"; color: HexColor }
  | { kind: "vertical"; stops: readonly [GradientStop, ...GradientStop[]] }
  /** Fades from `color` at `center` to transparent at `radius`. */
  | { kind: "radial"; color: HexColor; center: Point; radius: number };

export interface Layer {
  shape: Shape;
  paint: Paint;
  /** Thumbnails omit detail layers. */
  isDetail: boolean;
}

export interface Sun {
  x: number;
  y: number;
  radius: number;
  color: HexColor;
  isCrescent?: boolean;
}

export interface Scene {
  sky: readonly [zenith: HexColor, upper: HexColor, lower: HexColor, horizon: HexColor];
  /** The sun or the moon. */
  sun?: Sun;
  hasStars?: boolean;
  /** Drawn behind `layers`; drifts during a session. */
  clouds?: Layer;
  /** Ordered from far to near. */
  layers: readonly Layer[];
  /** Silhouettes on the ground, drawn in the page color; they scroll during a session. */
  foreground: Shape;
  /** Omits the grass from the trail: a cave, a salt flat. */
  isBarren?: boolean;
  /** The x coordinate on which thumbnails center, from 150 to 250. Defaults to 200. */
  focusX?: number;
}

/** Scene factories by park id. */
export type SceneRegistry = Readonly<Record<string, () => Scene>>;

export interface ViewBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type HikerPose = "walking" | "standing" | "resting";
