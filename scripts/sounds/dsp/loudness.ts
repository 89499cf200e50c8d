import { applySpectrum } from "./filters";
import {
  computeMeanSquare,
  mapChannels,
  convertSecToFrames,
  convertDbToGain,
  type Stereo,
} from "./signal";

/** The magnitude response of the K-weighting filter of ITU-R BS.1770. */
const K_WEIGHTING = {
  10: -23.8,
  20: -13.3,
  40: -5.6,
  60: -2.9,
  100: -1.1,
  200: -0.3,
  500: 0,
  1000: 0.7,
  1500: 2,
  2000: 3.1,
  3000: 3.8,
  5000: 4,
};
const BLOCK_LENGTH = convertSecToFrames(0.4);
const RELATIVE_GATE_RATIO = 0.1;
/** The limiter leaves samples below LIMITER_KNEE alone and never reaches LIMITER_CEILING. */
const LIMITER_KNEE = convertDbToGain(-12);
const LIMITER_CEILING = convertDbToGain(-5);

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns the integrated loudness of ITU-R BS.1770, without its gate for silence. */
export function measureLoudnessLufs(signal: Stereo): number {
  const [left, right] = mapChannels(signal, channel => applySpectrum(channel, K_WEIGHTING));
  const blockPowers: number[] = [];
  for (let end = BLOCK_LENGTH; end <= left.length; end += BLOCK_LENGTH / 4) {
    const start = end - BLOCK_LENGTH;
    blockPowers.push(
      computeMeanSquare(left.subarray(start, end)) + computeMeanSquare(right.subarray(start, end)),
    );
  }
  const gatePower = RELATIVE_GATE_RATIO * computeMean(blockPowers);
  return -0.691 + 10 * Math.log10(computeMean(blockPowers.filter(power => power > gatePower)));
}

function limitSample(sample: number): number {
  const excess = Math.abs(sample) - LIMITER_KNEE;
  if (excess <= 0) return sample;
  const headroom = LIMITER_CEILING - LIMITER_KNEE;
  return Math.sign(sample) * (LIMITER_KNEE + headroom * Math.tanh(excess / headroom));
}

/** Scales `signal` to `targetLufs` and softens the few transients that would startle. */
export function normalizeLoudness(signal: Stereo, targetLufs: number): Stereo {
  const gain = convertDbToGain(targetLufs - measureLoudnessLufs(signal));
  return mapChannels(signal, channel => channel.map(sample => limitSample(sample * gain)));
}
