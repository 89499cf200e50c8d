import type { HexColor, Layer, Scene } from "../../types/scene";
import { scaleChannels } from "./colors";

/** The relative change of red, green and blue at full warmth. */
const CHANNEL_CHANGES = [0.17, -0.02, -0.08];
/** How far the sun sinks at full warmth, in artboard units. */
const SUN_DESCENT = 10;

/** Returns `scene` in warmer light; `warmth` runs from 0 (unchanged) to 1. Shapes are shared. */
export function warmScene(scene: Scene, warmth: number): Scene {
  const gains = CHANNEL_CHANGES.map(change => 1 + change * warmth);
  const warmColor = <Colored extends { color: HexColor }>(colored: Colored): Colored => ({
    ...colored,
    color: scaleChannels(colored.color, gains),
  });
  const warmLayer = ({ paint, ...layer }: Layer): Layer => {
    if (paint.kind !== "vertical") {
      return { ...layer, paint: warmColor(paint) };
    }
    const [first, ...rest] = paint.stops;
    return { ...layer, paint: { ...paint, stops: [warmColor(first), ...rest.map(warmColor)] } };
  };
  const [zenith, upper, lower, horizon] = scene.sky;
  return {
    ...scene,
    sky: [
      zenith,
      scaleChannels(upper, gains),
      scaleChannels(lower, gains),
      scaleChannels(horizon, gains),
    ],
    sun: scene.sun && { ...warmColor(scene.sun), y: scene.sun.y + SUN_DESCENT * warmth },
    layers: scene.layers.map(warmLayer),
  };
}
