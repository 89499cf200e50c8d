import type { Random } from "../../random";
import { createStereoNoise } from "../dsp/noise";
import type { Stereo } from "../dsp/signal";

const LOOP_SEC = 11;
/** The slope starts here. Lower frequencies would use headroom without being audible. */
const LOWEST_HZ = 40;
const OCTAVE_COUNT = 9;

/** `densitySlopeDb` is the change in spectral density per octave: 0 white, -3 pink, -6 brown. */
export function renderColoredNoise(random: Random, densitySlopeDb: number): Stereo {
  return createStereoNoise(random, LOOP_SEC, {
    [LOWEST_HZ / 2]: -24,
    [LOWEST_HZ]: 0,
    [LOWEST_HZ * 2 ** OCTAVE_COUNT]: densitySlopeDb * OCTAVE_COUNT,
  });
}
