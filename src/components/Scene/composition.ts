import { ARTBOARD_HEIGHT, ARTBOARD_WIDTH, SKYLINE_Y } from "../../assets/scenes/artboard";
import { createLayer, translateShape } from "../../assets/scenes/kit";
import { getBounds } from "../../assets/scenes/kit/geometry";
import type { HexColor, Layer, Scene, ViewBox } from "../../types/scene";
import { getPaintColor } from "./colors";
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
/** `Svg` and `Defs`. */
const ROOT_ELEMENT_COUNT = 2;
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

/** Omits detail layers, and keeps gradients from far to near while the element limit allows. */
export function composeThumbnail(scene: Scene): Drawing {
  const layers = [
    ...createSkyLayers(scene),
    ...scene.layers,
    createLayer(getSilhouetteColor(scene), scene.foreground, BANK_SHAPE),
  ].filter(layer => !layer.isDetail);
  let spareElementCount = MAX_THUMBNAIL_ELEMENT_COUNT - ROOT_ELEMENT_COUNT - layers.length;
  const x = (scene.focusX ?? ARTBOARD_WIDTH / 2) - THUMBNAIL_WIDTH / 2;
  return {
    viewBox: { x, y: 14, width: THUMBNAIL_WIDTH, height: 230 },
    layers: layers.map(layer => {
      if (layer.paint.kind !== "vertical") {
        return layer;
      }
      spareElementCount -= 1 + layer.paint.stops.length;
      return spareElementCount >= 0 ? layer : flattenPaint(layer);
    }),
  };
}
