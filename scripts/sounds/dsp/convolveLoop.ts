import FFT from "fft.js";
import { addSample, type Signal } from "./signal";

const FFT_SIZE = 2 ** 17;
const fft = new FFT(FFT_SIZE);

/** Returns the interleaved complex spectrum of `samples`, padded with zeros. */
function computeSpectrum(samples: Signal): Float64Array {
  const padded = new Float64Array(FFT_SIZE);
  padded.set(samples);
  const spectrum = new Float64Array(2 * FFT_SIZE);
  fft.realTransform(spectrum, padded);
  fft.completeSpectrum(spectrum);
  return spectrum;
}

function multiplySpectra(first: Float64Array, second: Float64Array): Float64Array {
  const product = new Float64Array(first.length);
  for (let index = 0; index < product.length; index += 2) {
    const [firstReal, firstImaginary] = [first[index] ?? 0, first[index + 1] ?? 0];
    const [secondReal, secondImaginary] = [second[index] ?? 0, second[index + 1] ?? 0];
    product[index] = firstReal * secondReal - firstImaginary * secondImaginary;
    product[index + 1] = firstReal * secondImaginary + firstImaginary * secondReal;
  }
  return product;
}

/** Circular convolution by overlap-add. `impulseResponse` must be shorter than FFT_SIZE. */
export function convolveLoop(signal: Signal, impulseResponse: Signal): Signal {
  const responseSpectrum = computeSpectrum(impulseResponse);
  const blockLength = FFT_SIZE - impulseResponse.length;
  const output = new Float32Array(signal.length);
  const block = new Float64Array(2 * FFT_SIZE);
  for (let start = 0; start < signal.length; start += blockLength) {
    const spectrum = computeSpectrum(signal.subarray(start, start + blockLength));
    fft.inverseTransform(block, multiplySpectra(spectrum, responseSpectrum));
    for (let index = 0; index < FFT_SIZE; index++) {
      addSample(output, start + index, block[2 * index] ?? 0);
    }
  }
  return output;
}
