import { GROUND_Y } from "../../assets/scenes/artboard";
import {
  drawBoulder,
  drawGrass,
  drawPath,
  placeMotifs,
  scatterAlong,
} from "../../assets/scenes/kit";
import type { HexColor, Scene, Shape } from "../../types/scene";
import { mixColors } from "./colors";

/** A low bank behind the trail. Both ends have the same height and slope, so it tiles. */
export const BANK_SHAPE: Shape = drawPath(
  "-1,233 C50,233 80,240 140,240 C220,240 260,231 330,231 C360,231 380,233 401,233 401,270 -1,270",
);

/** Returns the level ground under the hiker, with stones and grass. It tiles. */
export function drawTrail({ isBarren }: Scene): Shape {
  return [
    ...drawPath(`-1,${GROUND_Y - 1} 401,${GROUND_Y - 1} 401,270 -1,270`),
    ...placeMotifs(drawBoulder, "96,239,5 106,239,3 214,239,4 318,238,9"),
    ...(isBarren ? [] : scatterAlong(drawGrass, `8,${GROUND_Y - 2} 392,${GROUND_Y - 2}`, 13, 10)),
  ];
}

/** Returns a near-black in the hue of the sky, for a foreground that does not meet a dark page. */
export function getSilhouetteColor(scene: Scene): HexColor {
  return mixColors(scene.sky[0], "#04080A", 0.68);
}
