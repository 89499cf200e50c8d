import FFT from "fft.js";
import { convolveLoop } from "./convolveLoop";
import { interpolateBreakpoints, type Breakpoint } from "./curves";
import { getSample, SAMPLE_RATE_HZ, convertDbToGain, type Curve, type Signal } from "./signal";

/** Gain in dB by frequency in Hz, interpolated on a logarithmic frequency axis. */
export type Spectrum = Record<number, number>;

const FIR_LENGTH = 8192;

/** Designs a linear-phase filter by frequency sampling with a Hann window. */
function designFilter(spectrum: Spectrum): Signal {
  const breakpoints = Object.entries(spectrum).map(([frequencyHz, gainDb]): Breakpoint => [
    Math.log2(Number(frequencyHz)),
    gainDb,
  ]);
  const bins = new Float32Array(2 * FIR_LENGTH);
  for (let binIndex = 1; binIndex < FIR_LENGTH; binIndex++) {
    const frequencyHz = (Math.min(binIndex, FIR_LENGTH - binIndex) * SAMPLE_RATE_HZ) / FIR_LENGTH;
    bins[2 * binIndex] = convertDbToGain(
      interpolateBreakpoints(breakpoints, Math.log2(frequencyHz)),
    );
  }
  const response = new Float32Array(2 * FIR_LENGTH);
  new FFT(FIR_LENGTH).inverseTransform(response, bins);
  return Float32Array.from({ length: FIR_LENGTH }, (_, index) => {
    const windowGain = Math.sin((Math.PI * index) / FIR_LENGTH) ** 2;
    return windowGain * getSample(response, 2 * (index - FIR_LENGTH / 2));
  });
}

/** Filters one period of a loop, and delays it by half of FIR_LENGTH. */
export function applySpectrum(signal: Signal, spectrum: Spectrum): Signal {
  return convolveLoop(signal, designFilter(spectrum));
}

/** Returns a state-variable band-pass filter, which is stable while `centerHz` moves. */
export function createBandPass(quality: number): (sample: number, centerHz: number) => number {
  let bandState = 0;
  let lowState = 0;
  return (sample, centerHz) => {
    const slope = Math.tan((Math.PI * centerHz) / SAMPLE_RATE_HZ);
    const band = (bandState + slope * (sample - lowState)) / (1 + slope * (slope + 1 / quality));
    bandState = 2 * band - bandState;
    lowState += 2 * slope * band;
    return band / quality;
  };
}

/** Filters one period of a loop with a moving resonance. */
export function applyResonance(signal: Signal, centerHz: Curve, quality: number): Signal {
  const filterSample = createBandPass(quality);
  const filterPeriod = () =>
    signal.map((sample, index) => filterSample(sample, centerHz(index / SAMPLE_RATE_HZ)));
  // The first period only settles the filter's state, so that the second ends as it starts.
  filterPeriod();
  return filterPeriod();
}
