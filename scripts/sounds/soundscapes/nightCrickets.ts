import type { Random } from "../../random";
import { createDrift } from "../dsp/curves";
import { addEvent, mixLayers, type Layer } from "../dsp/mix";
import { createModulatedNoise } from "../dsp/noise";
import { addReverb } from "../dsp/reverb";
import { createSilence, convertDbToGain, type Stereo } from "../dsp/signal";
import { createTone } from "../events/createTone";

const LOOP_SEC = 40;
const DISTANT_CRICKET_COUNT = 14;
const NIGHT_AIR_SPECTRUM = { 20: -16, 60: 0, 125: -2, 250: -12, 1000: -20, 4000: -30, 12000: -40 };

/** A chirp is a train of pulses, one for each closing stroke of the wings. */
interface Cricket {
  pitchHz: number;
  pulseCount: number;
  pulseRateHz: number;
  chirpRateHz: number;
  pan: number;
}

const NEAR_CRICKETS: (Cricket & { levelDb: number })[] = [
  { pitchHz: 4250, pulseCount: 4, pulseRateHz: 29, chirpRateHz: 1.75, pan: -0.15, levelDb: 0 },
  { pitchHz: 3900, pulseCount: 3, pulseRateHz: 25, chirpRateHz: 1.3, pan: 0.55, levelDb: -8 },
  { pitchHz: 4700, pulseCount: 5, pulseRateHz: 36, chirpRateHz: 2.3, pan: 0.15, levelDb: -15 },
];
const TREE_CRICKET: Cricket = {
  pitchHz: 2650,
  pulseCount: 8,
  pulseRateHz: 48,
  chirpRateHz: 2,
  pan: -0.6,
};

function addChirps(random: Random, target: Stereo, cricket: Cricket): void {
  const tempo = createDrift(random, LOOP_SEC, 0.4);
  const effort = createDrift(random, LOOP_SEC, 0.3);
  // A whole number of chirps keeps the rhythm across the end of the loop.
  const chirpCount = Math.round(LOOP_SEC * cricket.chirpRateHz);
  for (let chirpIndex = 0; chirpIndex < chirpCount; chirpIndex++) {
    if (random.getUniform(0, 1) < 0.07) continue;
    const beatSec = (chirpIndex * LOOP_SEC) / chirpCount;
    const startSec = beatSec + 0.3 * tempo(beatSec) + random.getUniform(0, 0.03);
    const chirpGain = convertDbToGain(2.5 * effort(beatSec) + random.getUniform(-1, 1));
    const pulseCount = cricket.pulseCount + Math.round(random.getUniform(-0.65, 0.65));
    for (let pulseIndex = 0; pulseIndex < pulseCount; pulseIndex++) {
      const pitchHz = cricket.pitchHz * random.getUniform(0.994, 1.006);
      // The wing slows towards the end of a stroke, so the pitch falls.
      const pitchesHz = [1.015, 1.005, 0.995, 0.95].map(ratio => ratio * pitchHz);
      addEvent(target, startSec + pulseIndex / cricket.pulseRateHz, {
        signal: createTone({ durationSec: 0.62 / cricket.pulseRateHz, pitchesHz }),
        gain: chirpGain * (pulseIndex === 0 ? 0.55 : random.getUniform(0.85, 1)),
        pan: cricket.pan,
      });
    }
  }
}

function renderCrickets(random: Random, crickets: Cricket[], wetDb: number): Stereo {
  const output = createSilence(LOOP_SEC);
  crickets.forEach(cricket => addChirps(random, output, cricket));
  return addReverb(random, output, { decaySec: 0.8, wetDb });
}

export function renderNightCrickets(random: Random): Stereo {
  const distantCrickets = Array.from({ length: DISTANT_CRICKET_COUNT }, () => ({
    pitchHz: random.getUniform(3500, 5000),
    pulseCount: random.getInteger(3, 7),
    pulseRateHz: random.getUniform(26, 45),
    chirpRateHz: random.getUniform(1.4, 3),
    pan: random.getUniform(-1, 1),
  }));
  const nightAir = createModulatedNoise(random, LOOP_SEC, NIGHT_AIR_SPECTRUM, () => {
    const breeze = createDrift(random, LOOP_SEC, 0.25);
    return timeSec => convertDbToGain(1.5 * breeze(timeSec));
  });
  return mixLayers([
    ...NEAR_CRICKETS.map((cricket): Layer => [
      renderCrickets(random, [cricket], -11 - cricket.levelDb / 2),
      cricket.levelDb,
    ]),
    [renderCrickets(random, [TREE_CRICKET], 0), -19],
    [renderCrickets(random, distantCrickets, 3), -15],
    [nightAir, -5],
  ]);
}
