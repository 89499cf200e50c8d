import type { Random } from "../../random";
import { createAttackDecay, createDrift } from "../dsp/curves";
import type { Spectrum } from "../dsp/filters";
import { mixLayers, scatterEvents, type Layer } from "../dsp/mix";
import { createModulatedNoise } from "../dsp/noise";
import { convertDbToGain, wrapValue, type Curve, type Stereo } from "../dsp/signal";
import { createBubble } from "../events/createBubble";

const LOOP_SEC = 46;

/** `crossingSec` is the time that the break takes along the shore; negative is right to left. */
const WAVES = [
  { breakSec: 0.9, gain: 0.9, timeScale: 1, crossingSec: 0.35 },
  { breakSec: 9.7, gain: 0.72, timeScale: 0.8, crossingSec: -0.25 },
  { breakSec: 17.3, gain: 1, timeScale: 1.2, crossingSec: 0.15 },
  { breakSec: 28.2, gain: 0.8, timeScale: 0.9, crossingSec: -0.4 },
  { breakSec: 36.6, gain: 0.95, timeScale: 1.1, crossingSec: -0.1 },
];

/** One stage of a wave. `startSec` is relative to the break. */
interface Stage {
  startSec: number;
  attackSec: number;
  decaySec: number;
}

interface NoiseStage extends Stage {
  spectrum: Spectrum;
  /** The depth of the fast, random changes in level. */
  turbulenceDb: number;
  levelDb: number;
}

const SWELL: NoiseStage = {
  startSec: -2.6,
  attackSec: 3,
  decaySec: 1,
  spectrum: { 30: -16, 100: -2, 300: 0, 700: -5, 2000: -16, 12000: -34 },
  turbulenceDb: 1.5,
  levelDb: -6,
};
const BREAK: NoiseStage = {
  startSec: -0.3,
  attackSec: 1,
  decaySec: 1.2,
  spectrum: { 40: -18, 200: -2, 500: 0, 1000: -2, 4000: -13, 12000: -26 },
  turbulenceDb: 3,
  levelDb: 0,
};
const RUN_UP: NoiseStage = {
  startSec: 0.5,
  attackSec: 1.4,
  decaySec: 1.5,
  spectrum: { 100: -25, 500: -4, 1200: 0, 4000: -5, 12000: -16 },
  turbulenceDb: 2,
  levelDb: -3,
};
const BACKWASH: NoiseStage = {
  startSec: 2.2,
  attackSec: 1.8,
  decaySec: 1.7,
  spectrum: { 300: -25, 2000: -2, 5000: 0, 12000: -8 },
  turbulenceDb: 1.5,
  levelDb: -13,
};
const FOAM: Stage = { startSec: 1, attackSec: 1.8, decaySec: 2 };
const DISTANT_SURF_SPECTRUM = { 30: -12, 150: 0, 500: -1, 2000: -10, 12000: -26 };

/** Returns the sum of the envelopes of `stage` over all waves. `side` is -0.5 (left) to 0.5. */
function createStageEnvelope(stage: Stage, side: number): Curve {
  const envelope = createAttackDecay(stage.attackSec, stage.decaySec);
  return timeSec =>
    WAVES.reduce((sum, wave) => {
      const startSec = wave.breakSec + stage.startSec * wave.timeScale + side * wave.crossingSec;
      return sum + wave.gain * envelope(wrapValue(timeSec - startSec, LOOP_SEC) / wave.timeScale);
    }, 0);
}

function renderStage(random: Random, stage: NoiseStage): Layer {
  const surge = createDrift(random, LOOP_SEC, 1.8);
  const noise = createModulatedNoise(random, LOOP_SEC, stage.spectrum, channelIndex => {
    const envelope = createStageEnvelope(stage, channelIndex - 0.5);
    const splash = createDrift(random, LOOP_SEC, 17);
    return timeSec =>
      envelope(timeSec) *
      convertDbToGain(stage.turbulenceDb * (surge(timeSec) + 0.6 * splash(timeSec)));
  });
  return [noise, stage.levelDb];
}

export function renderOceanWaves(random: Random): Stereo {
  const foamEnvelope = createStageEnvelope(FOAM, 0);
  const foam = scatterEvents(
    random,
    LOOP_SEC,
    timeSec => 1500 * foamEnvelope(timeSec) ** 2,
    () => ({
      signal: createBubble(random.getLogUniform(1000, 8000), 0.04),
      gain: random.getSkewedGain(4),
      pan: random.getUniform(-1, 1),
    }),
  );
  const distantSurf = createModulatedNoise(random, LOOP_SEC, DISTANT_SURF_SPECTRUM, () => {
    const drift = createDrift(random, LOOP_SEC, 0.5);
    return timeSec => convertDbToGain(2 * drift(timeSec));
  });
  return mixLayers([
    ...[SWELL, BREAK, RUN_UP, BACKWASH].map(stage => renderStage(random, stage)),
    [foam, -13],
    [distantSurf, -9],
  ]);
}
