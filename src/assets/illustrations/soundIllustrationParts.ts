import type { Emblem, EmblemShape } from "../../types/emblem";

const WIDTH = 160;
const HEIGHT = 112;
/** Shapes reach past the visible area, so that no line of sky shows at its edge. */
const BOTTOM_Y = HEIGHT + 2;

/** A sound's illustration is a landscape that fills the top of the emblem's square. */
export const SOUND_ARTWORK_ASPECT_RATIO = WIDTH / HEIGHT;

export function createLandscape(skyColors: string[], shapes: EmblemShape[]): Emblem {
  return { outline: `M0 0H${WIDTH}V${BOTTOM_Y}H0Z`, skyColors, shapes };
}

/** Fills the area below `ridge`, a path from the left edge to the right edge. */
export function fillBelow(ridge: string, fill: string): EmblemShape {
  return { d: `${ridge}V${BOTTOM_Y}H0Z`, fill };
}

/** Draws a sine-like line across the view box. A negative `startX` shifts its phase. */
export function drawWave(startX: number, y: number, wavelength: number, amplitude: number): string {
  const halfWave = wavelength / 2;
  const remainingCount = Math.ceil((WIDTH - startX) / halfWave) - 1;
  const firstHalfWave = `M${startX} ${y}q${halfWave / 2} ${-2 * amplitude} ${halfWave} 0`;
  return firstHalfWave + `t${halfWave} 0`.repeat(remainingCount);
}
