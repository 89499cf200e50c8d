import type { Random } from "../../random";
import { createDrift } from "../dsp/curves";
import { mixLayers, scatterEvents } from "../dsp/mix";
import { createModulatedNoise } from "../dsp/noise";
import { addReverb } from "../dsp/reverb";
import { convertDbToGain, type Signal, type Stereo } from "../dsp/signal";
import { createBubble } from "../events/createBubble";
import { createImpact, type Material } from "../events/createImpact";

const LOOP_SEC = 40;

/** Drops that are too many and too far away to tell apart. */
const WASH_SPECTRUM = { 20: -18, 60: 0, 125: 0, 500: -5, 1000: -8, 4000: -18, 12000: -25 };
const GROUND: Material = {
  burstSec: [0.0003, 0.0015],
  resonanceHz: [1500, 10500],
  resonanceCount: 1,
  quality: 1.5,
};
const LEAF: Material = {
  burstSec: [0.0005, 0.003],
  resonanceHz: [700, 7000],
  resonanceCount: 3,
  quality: 4,
};
const BROAD_LEAF: Material = {
  burstSec: [0.001, 0.004],
  resonanceHz: [250, 2200],
  resonanceCount: 3,
  quality: 5,
};

export function renderRain(random: Random): Stereo {
  const intensity = createDrift(random, LOOP_SEC, 0.3);

  function scatterDrops(meanRateHz: number, skew: number, createDrop: () => Signal): Stereo {
    return scatterEvents(
      random,
      LOOP_SEC,
      timeSec => meanRateHz * 1.6 ** intensity(timeSec),
      () => ({
        signal: createDrop(),
        gain: random.getSkewedGain(skew),
        pan: random.getUniform(-0.95, 0.95),
      }),
    );
  }

  const wash = createModulatedNoise(
    random,
    LOOP_SEC,
    WASH_SPECTRUM,
    channelIndex => timeSec => convertDbToGain(2 * intensity(timeSec - 0.5 * channelIndex)),
  );
  const drops = mixLayers([
    [scatterDrops(1800, 3, () => createImpact(random, GROUND)), 0],
    [scatterDrops(90, 3, () => createImpact(random, LEAF)), -2],
    [scatterDrops(16, 2, () => createImpact(random, BROAD_LEAF)), -7],
    // Drops that fall into a puddle trap a bubble.
    [scatterDrops(14, 3, () => createBubble(random.getLogUniform(1300, 4500), 0.08)), -13],
  ]);
  return mixLayers([
    [wash, 1.5],
    [addReverb(random, drops, { decaySec: 0.6, wetDb: -9 }), 0],
  ]);
}
