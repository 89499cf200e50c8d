import type { Random, Range } from "../../random";
import { createDrift } from "../dsp/curves";
import { addEvent, getEventTimes, mixLayers } from "../dsp/mix";
import { createModulatedNoise } from "../dsp/noise";
import { addReverb } from "../dsp/reverb";
import { createSilence, convertDbToGain, type Curve, type Stereo } from "../dsp/signal";
import { createImpact, type Material } from "../events/createImpact";

const LOOP_SEC = 40;

const FLAME_SPECTRUM = { 20: -16, 60: 0, 125: -1, 250: -13, 500: -23, 2000: -36, 12000: -55 };
const HISS_SPECTRUM = { 300: -25, 1000: -13, 4000: -4, 8000: 0, 12000: -5 };

/** One snap weakens the fibers around it, so crackles come in clusters. */
interface Cluster {
  material: Material;
  meanRateHz: number;
  crackleCount: Range;
  crackleRateHz: number;
}

const EMBER_TICKS: Cluster = {
  material: {
    burstSec: [0.0001, 0.0005],
    resonanceHz: [4500, 11000],
    resonanceCount: 1,
    quality: 1,
  },
  meanRateHz: 22,
  crackleCount: [1, 12],
  crackleRateHz: 90,
};
const BARK_CRACKLES: Cluster = {
  material: {
    burstSec: [0.0004, 0.001],
    resonanceHz: [1800, 10000],
    resonanceCount: 2,
    quality: 2,
  },
  meanRateHz: 4,
  crackleCount: [2, 9],
  crackleRateHz: 35,
};
const LOG_POPS: Cluster = {
  material: { burstSec: [0.001, 0.0018], resonanceHz: [500, 5000], resonanceCount: 4, quality: 7 },
  meanRateHz: 2,
  crackleCount: [1, 3],
  crackleRateHz: 25,
};

function renderClusters(random: Random, cluster: Cluster, heat: Curve): Stereo {
  const output = createSilence(LOOP_SEC);
  const rateHz: Curve = timeSec => cluster.meanRateHz * 1.8 ** heat(timeSec);
  for (const startSec of getEventTimes(random, LOOP_SEC, rateHz)) {
    const pan = random.getUniform(-0.6, 0.6);
    const clusterGain = random.getLogUniform(0.35, 1);
    let timeSec = startSec;
    for (let count = random.getInteger(...cluster.crackleCount); count > 0; count--) {
      const gain = clusterGain * random.getLogUniform(0.2, 1);
      addEvent(output, timeSec, { signal: createImpact(random, cluster.material), gain, pan });
      timeSec += random.getIntervalSec(cluster.crackleRateHz);
    }
  }
  return output;
}

export function renderCampfire(random: Random): Stereo {
  const heat = createDrift(random, LOOP_SEC, 0.5);
  const flicker = createDrift(random, LOOP_SEC, 7);
  const flames = createModulatedNoise(
    random,
    LOOP_SEC,
    FLAME_SPECTRUM,
    () => timeSec => convertDbToGain(1.2 * heat(timeSec) + 2 * flicker(timeSec)),
  );
  // Steam escapes from the wood in uneven jets.
  const hiss = createModulatedNoise(random, LOOP_SEC, HISS_SPECTRUM, () => {
    const jet = createDrift(random, LOOP_SEC, 1.2);
    const sputter = createDrift(random, LOOP_SEC, 45);
    return timeSec => convertDbToGain(3 * jet(timeSec) + 4 * sputter(timeSec));
  });
  const crackles = mixLayers([
    [renderClusters(random, EMBER_TICKS, heat), 0],
    [renderClusters(random, BARK_CRACKLES, heat), -1],
    [renderClusters(random, LOG_POPS, heat), -9],
  ]);
  return mixLayers([
    [flames, 0],
    [hiss, -9],
    [addReverb(random, crackles, { decaySec: 0.35, wetDb: -12 }), -4],
  ]);
}
