import { ARTBOARD_HEIGHT, ARTBOARD_WIDTH, SKYLINE_Y } from "../../assets/scenes/artboard";
import { createLayer, translateShape } from "../../assets/scenes/kit";
import { getBounds } from "../../assets/scenes/kit/geometry";
import type { HexColor, Layer, Scene, ViewBox } from "../../types/scene";
import { getColorDistance, getPaintColor } from "./colors";
import { BANK_SHAPE, drawTrail, getSilhouetteColor } from "./ground";
import { createScrim } from "./scrim";
import { createSkyLayers } from "./sky";

export interface Drawing {
  viewBox: ViewBox;
  layers: readonly Layer[];
}

/** In points. `overlayHeight` is the height, from the top, on which white text is drawn. */
export interface SceneFrame {
  width: number;
  height: number;
  overlayHeight: number;
}

const MAX_THUMBNAIL_ELEMENT_COUNT = 25;
/** `Svg`, `Defs`, and the sky's gradient with its four stops. */
const FIXED_ELEMENT_COUNT = 7;
/** A layer's gradient and its two stops. */
const GRADIENT_ELEMENT_COUNT = 3;
const THUMBNAIL_WIDTH = 290;

/** Returns the separate planes of a full-size scene, from far to near, without the foreground. */
export function composeBackdrop(scene: Scene, { width, height, overlayHeight }: SceneFrame) {
  const scale = width / ARTBOARD_WIDTH;
  // A short frame crops the near layers instead of the landmark.
  const topY = Math.min(ARTBOARD_HEIGHT - height / scale, SKYLINE_Y);
  const sky = createSkyLayers(scene);
  const clouds = scene.clouds ? [scene.clouds] : [];
  const scrim = createScrim(
    [...sky, ...clouds, ...scene.layers],
    scene.sky[0],
    topY,
    topY + overlayHeight / scale,
  );
  const viewBox = { x: 0, y: topY, width: ARTBOARD_WIDTH, height: height / scale };
  return { viewBox, sky, clouds, land: [...scene.layers, scrim] };
}

export function composeScene(scene: Scene, frame: SceneFrame, groundColor: HexColor): Drawing {
  const { viewBox, sky, clouds, land } = composeBackdrop(scene, frame);
  const foreground = translateShape(
    [...scene.foreground, ...BANK_SHAPE, ...drawTrail(scene)],
    0,
    viewBox.y + viewBox.height - ARTBOARD_HEIGHT,
  );
  return { viewBox, layers: [...sky, ...clouds, ...land, createLayer(groundColor, foreground)] };
}

function flattenPaint(layer: Layer): Layer {
  const { top, bottom } = getBounds(layer.shape);
  const color = getPaintColor(layer.paint, top + (bottom - top) * 0.25);
  return { ...layer, paint: { kind: "solid", color } };
}

/** Returns the cost of flattening the gradient of `layer`: its color range, weighted by width. */
function getFlatteningError({ shape, paint }: Layer): number {
  const { left, top, right, bottom } = getBounds(shape);
  return getColorDistance(getPaintColor(paint, top), getPaintColor(paint, bottom)) * (right - left);
}

/** Omits detail layers, and flattens the least visible gradients to meet the element limit. */
export function composeThumbnail(scene: Scene): Drawing {
  const sky = createSkyLayers(scene).filter(layer => !layer.isDetail);
  const land = scene.layers.filter(layer => !layer.isDetail);
  const foreground = createLayer(getSilhouetteColor(scene), scene.foreground, BANK_SHAPE);
  const pathCount = sky.length + land.length + 1;
  const spareElementCount = MAX_THUMBNAIL_ELEMENT_COUNT - FIXED_ELEMENT_COUNT - pathCount;
  const flattenedLayers = land
    .filter(layer => layer.paint.kind !== "solid")
    .map(layer => ({ layer, error: getFlatteningError(layer) }))
    .sort((first, second) => second.error - first.error)
    .slice(Math.floor(spareElementCount / GRADIENT_ELEMENT_COUNT))
    .map(({ layer }) => layer);
  const x = (scene.focusX ?? ARTBOARD_WIDTH / 2) - THUMBNAIL_WIDTH / 2;
  return {
    viewBox: { x, y: 14, width: THUMBNAIL_WIDTH, height: 230 },
    layers: [
      ...sky,
      ...land.map(layer => (flattenedLayers.includes(layer) ? flattenPaint(layer) : layer)),
      foreground,
    ],
  };
}
