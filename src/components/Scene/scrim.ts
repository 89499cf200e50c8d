import { ARTBOARD_WIDTH, CEILING_Y } from "../../assets/scenes/artboard";
import { drawBoxes } from "../../assets/scenes/kit";
import { getBounds } from "../../assets/scenes/kit/geometry";
import type { HexColor, Layer } from "../../types/scene";
import { compositeColors, getPaintColor, getWhiteContrast, mixColors, setOpacity } from "./colors";
import { STAR_LAYER } from "./sky";

/** WCAG AA is 4.5; the margin covers the rows between samples. */
const MIN_CONTRAST = 4.6;
const SAMPLE_SPACING = 12;
const OPACITY_STEP = 0.02;
const MIN_FADE_HEIGHT = 20;
const FADE_HEIGHT_PER_OPACITY = 44;

function getLighterColor(first: HexColor, second: HexColor): HexColor {
  return getWhiteContrast(first) < getWhiteContrast(second) ? first : second;
}

/** Returns an upper bound on the lightness of `layers` between `topY` and `bottomY`. */
function getLightestColor(layers: readonly Layer[], topY: number, bottomY: number): HexColor {
  const spans = layers
    .filter(layer => layer !== STAR_LAYER)
    .map(({ shape, paint }) => ({ paint, ...getBounds(shape) }));
  let lightest: HexColor = "#000000";
  for (let y = bottomY; y > topY - SAMPLE_SPACING; y -= SAMPLE_SPACING) {
    const rowColor = spans
      .filter(span => span.top <= y && span.bottom > y - SAMPLE_SPACING)
      .reduce<HexColor>(
        (color, span) =>
          getLighterColor(color, compositeColors(color, getPaintColor(span.paint, y))),
        "#000000",
      );
    lightest = getLighterColor(lightest, rowColor);
  }
  return lightest;
}

/**
 * Returns the most transparent overlay in the hue of `zenith` that gives white text AA contrast on
 * `layers` between `topY` and `bottomY`. It fades out below `bottomY`.
 */
export function createScrim(
  layers: readonly Layer[],
  zenith: HexColor,
  topY: number,
  bottomY: number,
): Layer {
  const color = mixColors(zenith, "#000000", 0.15);
  const lightest = getLightestColor(layers, topY, bottomY);
  let opacity = 0;
  while (opacity < 1 && getWhiteContrast(mixColors(lightest, color, opacity)) < MIN_CONTRAST) {
    opacity = Math.min(1, opacity + OPACITY_STEP);
  }
  const fadeEndY = bottomY + MIN_FADE_HEIGHT + FADE_HEIGHT_PER_OPACITY * opacity;
  return {
    shape: drawBoxes(`0,${CEILING_Y},${ARTBOARD_WIDTH},${fadeEndY - CEILING_Y}`),
    paint: {
      kind: "vertical",
      stops: [
        { y: bottomY, color: setOpacity(color, opacity) },
        { y: fadeEndY, color: setOpacity(color, 0) },
      ],
    },
    isDetail: true,
  };
}
