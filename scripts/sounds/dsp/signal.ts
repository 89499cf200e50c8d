export const SAMPLE_RATE_HZ = 24_000;

export type Signal = Float32Array;
/** One period of a loop. Every operation wraps around its end, so it has no seam. */
export type Stereo = [left: Signal, right: Signal];
/** A control value as a function of time. */
export type Curve = (timeSec: number) => number;

export function convertSecToFrames(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE_HZ);
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function wrapValue(value: number, period: number): number {
  return value - period * Math.floor(value / period);
}

/** Reads `signal` as periodic: `index` may lie outside its range. */
export function getSample(signal: Signal, index: number): number {
  return signal[wrapValue(index, signal.length)] ?? 0;
}

export function addSample(signal: Signal, index: number, value: number): void {
  signal[wrapValue(index, signal.length)] = getSample(signal, index) + value;
}

/** Calls `curve` once per frame, in order. */
export function renderCurve(durationSec: number, curve: Curve): Signal {
  const signal = new Float32Array(convertSecToFrames(durationSec));
  return signal.map((_, index) => curve(index / SAMPLE_RATE_HZ));
}

export function createStereo(createChannel: () => Signal): Stereo {
  return [createChannel(), createChannel()];
}

export function createSilence(durationSec: number): Stereo {
  return createStereo(() => new Float32Array(convertSecToFrames(durationSec)));
}

export function mapChannels(
  [left, right]: Stereo,
  transform: (channel: Signal, channelIndex: 0 | 1) => Signal,
): Stereo {
  return [transform(left, 0), transform(right, 1)];
}

export function applyEnvelope(signal: Signal, envelope: Curve): Signal {
  return signal.map((sample, index) => sample * envelope(index / SAMPLE_RATE_HZ));
}

export function computeMeanSquare(signal: Signal): number {
  return signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length;
}
