import type { Random } from "../../random";
import { convolveLoop } from "./convolveLoop";
import { createAttackDecay } from "./curves";
import { mixLayers } from "./mix";
import { mapChannels, renderCurve, type Signal, type Stereo } from "./signal";

interface ReverbOptions {
  /** The time in which the tail falls by 60 dB. */
  decaySec: number;
  /** The level of the reflections relative to the direct sound. Distant sources have more. */
  wetDb: number;
}

const BUILD_UP_SEC = 0.03;

/** Decaying noise that loses its high frequencies over time, as air and foliage absorb them. */
function createImpulseResponse(random: Random, decaySec: number): Signal {
  const envelope = createAttackDecay(BUILD_UP_SEC, decaySec / Math.log(1000));
  let lowPassed = 0;
  return renderCurve(decaySec, timeSec => {
    lowPassed += Math.exp((-2 * timeSec) / decaySec) * (random.getUniform(-1, 1) - lowPassed);
    return lowPassed * envelope(timeSec);
  });
}

export function addReverb(random: Random, dry: Stereo, options: ReverbOptions): Stereo {
  const wet = mapChannels(dry, channel =>
    convolveLoop(channel, createImpulseResponse(random, options.decaySec)),
  );
  return mixLayers([
    [dry, 0],
    [wet, options.wetDb],
  ]);
}
