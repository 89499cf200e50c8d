import type { Random } from "../../random";
import { applySpectrum, type Spectrum } from "./filters";
import {
  applyEnvelope,
  createStereo,
  getSample,
  mapChannels,
  renderCurve,
  type Curve,
  type Signal,
  type Stereo,
} from "./signal";

/** Fully independent channels sound hollow on headphones, and identical ones sound narrow. */
const SHARED_NOISE_GAIN = 0.7;

function createWhiteNoise(random: Random, durationSec: number): Signal {
  return renderCurve(durationSec, () => random.getUniform(-1, 1));
}

export function createStereoNoise(random: Random, loopSec: number, spectrum: Spectrum): Stereo {
  const shared = createWhiteNoise(random, loopSec);
  return createStereo(() => {
    const channel = createWhiteNoise(random, loopSec).map(
      (sample, index) => sample + SHARED_NOISE_GAIN * getSample(shared, index),
    );
    return applySpectrum(channel, spectrum);
  });
}

/** Returns stereo noise with an envelope from `createEnvelope` on each channel. */
export function createModulatedNoise(
  random: Random,
  loopSec: number,
  spectrum: Spectrum,
  createEnvelope: (channelIndex: 0 | 1) => Curve,
): Stereo {
  return mapChannels(createStereoNoise(random, loopSec, spectrum), (channel, channelIndex) =>
    applyEnvelope(channel, createEnvelope(channelIndex)),
  );
}
