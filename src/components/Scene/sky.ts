import { ARTBOARD_HEIGHT, ARTBOARD_WIDTH, CEILING_Y } from "../../assets/scenes/artboard";
import {
  clipLeft,
  createDetail,
  createGlow,
  createLayer,
  drawBoxes,
  drawDot,
  drawEllipses,
  scatterWithin,
} from "../../assets/scenes/kit";
import type { Layer, Scene, Shape, Sun } from "../../types/scene";
import { setOpacity } from "./colors";

const SKY_SHAPE = drawBoxes(`0,${CEILING_Y},${ARTBOARD_WIDTH},${ARTBOARD_HEIGHT - CEILING_Y}`);
const GLOW_RADIUS_RATIO = 5;

export const STAR_LAYER = createDetail(
  "#FFFFFF8C",
  scatterWithin(drawDot, drawBoxes(`0,-300,${ARTBOARD_WIDTH},350`), 110, 1.2),
);

function drawSun({ x, y, radius, isCrescent }: Sun): Shape {
  const disc = drawEllipses(`${x},${y},${radius}`);
  const controlX = x - radius * 0.9;
  const [top, bottom] = [y - radius, y + radius];
  return isCrescent
    ? clipLeft(
        disc,
        `${x},${top} C${controlX},${y - radius / 2} ${controlX},${y + radius * 0.8} ${x + radius * 0.5},${bottom}`,
      )
    : disc;
}

/** Returns the gradient, the stars, and the sun with its glow. */
export function createSkyLayers({ sky, sun, hasStars }: Scene): Layer[] {
  const [zenith, upper, lower, horizon] = sky;
  const gradient: Layer = {
    shape: SKY_SHAPE,
    paint: {
      kind: "vertical",
      stops: [
        { y: -110, color: zenith },
        { y: 40, color: upper },
        { y: 112, color: lower },
        { y: 170, color: horizon },
      ],
    },
    isDetail: false,
  };
  const sunLayers = sun && [
    createGlow(
      setOpacity(sun.color, sun.isCrescent ? 0.16 : 0.5),
      sun.x,
      sun.y,
      sun.radius * GLOW_RADIUS_RATIO,
    ),
    createLayer(sun.color, drawSun(sun)),
  ];
  return [gradient, ...(hasStars ? [STAR_LAYER] : []), ...(sunLayers ?? [])];
}
