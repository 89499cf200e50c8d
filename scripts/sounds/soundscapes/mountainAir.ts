import type { Random } from "../../random";
import { createDrift } from "../dsp/curves";
import { applyResonance } from "../dsp/filters";
import { mixLayers, type Layer } from "../dsp/mix";
import { createModulatedNoise } from "../dsp/noise";
import { mapChannels, convertDbToGain, type Curve, type Stereo } from "../dsp/signal";

const LOOP_SEC = 44;
const GUST_COUNT = 5;
/** A gust reaches the right channel this much later than the left. */
const CROSSING_SEC = 0.45;

const BUFFET_SPECTRUM = { 20: -14, 55: 0, 125: -4, 250: -12, 500: -26, 2000: -50, 12000: -70 };
const NEEDLE_SPECTRUM = { 150: -20, 600: 0, 1000: -3, 2000: -11, 4000: -19, 12000: -33 };
const RESONANCE_INPUT_SPECTRUM = { 40: -20, 150: 0, 900: 0, 4000: -24 };

/** Air that sheds vortices behind an edge. Its pitch rises with the wind's speed. */
const RESONANCES = [
  { centerHz: 175, quality: 5, delaySec: 0, levelDb: -7 },
  { centerHz: 270, quality: 12, delaySec: 0.8, levelDb: -9 },
  { centerHz: 470, quality: 16, delaySec: -0.6, levelDb: -18 },
  { centerHz: 760, quality: 24, delaySec: 0.3, levelDb: -26 },
];

/** Returns the wind's speed in about -1 to 1: gusts of unequal length with eddies on top. */
function createWindSpeed(random: Random): Curve {
  const timing = createDrift(random, LOOP_SEC, 0.14);
  const strength = createDrift(random, LOOP_SEC, 0.3);
  const eddies = createDrift(random, LOOP_SEC, 1.1);
  return timeSec => {
    const gustPhase = (GUST_COUNT * timeSec) / LOOP_SEC + 0.3 * timing(timeSec);
    const gust = Math.sin(2 * Math.PI * gustPhase);
    return 0.55 * gust + 0.4 * strength(timeSec) + 0.18 * eddies(timeSec);
  };
}

export function renderMountainAir(random: Random): Stereo {
  const windSpeed = createWindSpeed(random);

  function createGustEnvelope(depthDb: number, delaySec: number) {
    return (channelIndex: number): Curve => {
      const turbulence = createDrift(random, LOOP_SEC, 6);
      const lagSec = delaySec + CROSSING_SEC * channelIndex;
      return timeSec =>
        convertDbToGain(depthDb * windSpeed(timeSec - lagSec) + 1.2 * turbulence(timeSec));
    };
  }

  const resonances = RESONANCES.map(({ centerHz, quality, delaySec, levelDb }): Layer => {
    const envelope = createGustEnvelope(8, delaySec);
    const noise = createModulatedNoise(random, LOOP_SEC, RESONANCE_INPUT_SPECTRUM, envelope);
    const pitchHz: Curve = timeSec => centerHz * 1.35 ** windSpeed(timeSec - delaySec);
    return [mapChannels(noise, channel => applyResonance(channel, pitchHz, quality)), levelDb];
  });
  return mixLayers([
    [createModulatedNoise(random, LOOP_SEC, BUFFET_SPECTRUM, createGustEnvelope(6, 0)), 0],
    [createModulatedNoise(random, LOOP_SEC, NEEDLE_SPECTRUM, createGustEnvelope(9, 0.4)), -19],
    ...resonances,
  ]);
}
