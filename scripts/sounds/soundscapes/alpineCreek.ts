import type { Random, Range } from "../../random";
import { createDrift } from "../dsp/curves";
import { mixLayers, scatterEvents, type Layer } from "../dsp/mix";
import { createStereoNoise } from "../dsp/noise";
import { addReverb } from "../dsp/reverb";
import type { Stereo } from "../dsp/signal";
import { createBubble } from "../events/createBubble";

const LOOP_SEC = 40;

/** One point at which water falls over a stone. Larger bubbles have lower frequencies. */
interface Riffle {
  bubbleHz: Range;
  meanRateHz: number;
  /** How often the flow surges, which releases the bubbles in bursts. */
  surgeRateHz: number;
  pan: number;
  levelDb: number;
}

const RIFFLES: Riffle[] = [
  { bubbleHz: [330, 800], meanRateHz: 14, surgeRateHz: 5, pan: 0.1, levelDb: -8 },
  { bubbleHz: [600, 1700], meanRateHz: 55, surgeRateHz: 8, pan: -0.45, levelDb: -1 },
  { bubbleHz: [750, 2300], meanRateHz: 80, surgeRateHz: 10, pan: 0.45, levelDb: -1 },
  { bubbleHz: [1400, 4200], meanRateHz: 180, surgeRateHz: 12, pan: -0.15, levelDb: -1 },
  { bubbleHz: [2800, 7600], meanRateHz: 450, surgeRateHz: 14, pan: 0.2, levelDb: -3 },
];
/** The rush of the creek upstream. */
const RUSH_SPECTRUM = { 20: -15, 60: 2, 125: -2, 250: -1, 1000: 0, 4000: -7, 8000: -7, 12000: -14 };

function renderRiffle(random: Random, riffle: Riffle): Layer {
  const surge = createDrift(random, LOOP_SEC, riffle.surgeRateHz);
  const flow = createDrift(random, LOOP_SEC, 0.6);
  const bubbles = scatterEvents(
    random,
    LOOP_SEC,
    timeSec => riffle.meanRateHz * 5 ** surge(timeSec) * 1.6 ** flow(timeSec),
    () => {
      const gain = random.getSkewedGain(3);
      // Bubbles near the surface are louder and rise more in pitch.
      const pitchRise = random.getUniform(0.01, 0.04) + 0.08 * gain;
      const signal = createBubble(random.getLogUniform(...riffle.bubbleHz), pitchRise);
      return { signal, gain, pan: riffle.pan + random.getUniform(-0.4, 0.4) };
    },
  );
  return [bubbles, riffle.levelDb];
}

export function renderAlpineCreek(random: Random): Stereo {
  const bubbles = mixLayers(RIFFLES.map(riffle => renderRiffle(random, riffle)));
  return mixLayers([
    [addReverb(random, bubbles, { decaySec: 0.4, wetDb: -11 }), 0],
    [createStereoNoise(random, LOOP_SEC, RUSH_SPECTRUM), -8],
  ]);
}
