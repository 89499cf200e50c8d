import { WaveFile } from "wavefile";
import type { SoundId } from "../../src/types/sound";
import { createRandom, type Random } from "../random";
import { normalizeLoudness } from "./dsp/loudness";
import { SAMPLE_RATE_HZ, type Stereo } from "./dsp/signal";
import { renderAlpineCreek } from "./soundscapes/alpineCreek";
import { renderCampfire } from "./soundscapes/campfire";
import { renderColoredNoise } from "./soundscapes/coloredNoise";
import { renderForest } from "./soundscapes/forest";
import { renderMountainAir } from "./soundscapes/mountainAir";
import { renderNightCrickets } from "./soundscapes/nightCrickets";
import { renderOceanWaves } from "./soundscapes/oceanWaves";
import { renderRain } from "./soundscapes/rain";

const TARGET_LUFS = -24;
const MAX_INT16 = 32_767;

const SOUNDSCAPES: Record<SoundId, { seed: number; render: (random: Random) => Stereo }> = {
  forest: { seed: 11, render: renderForest },
  rain: { seed: 2, render: renderRain },
  "white-noise": { seed: 3, render: random => renderColoredNoise(random, 0) },
  "brown-noise": { seed: 4, render: random => renderColoredNoise(random, -6) },
  "pink-noise": { seed: 5, render: random => renderColoredNoise(random, -3) },
  "mountain-air": { seed: 6, render: renderMountainAir },
  "ocean-waves": { seed: 7, render: renderOceanWaves },
  "alpine-creek": { seed: 8, render: renderAlpineCreek },
  campfire: { seed: 9, render: renderCampfire },
  "night-crickets": { seed: 10, render: renderNightCrickets },
};

/** Returns a 16-bit stereo PCM WAV file. The same `soundId` always gives the same bytes. */
export function renderSoundFile(soundId: SoundId): Uint8Array {
  const { seed, render } = SOUNDSCAPES[soundId];
  const channels = normalizeLoudness(render(createRandom(seed)), TARGET_LUFS).map(channel =>
    Int16Array.from(channel, sample => Math.round(sample * MAX_INT16)),
  );
  const waveFile = new WaveFile();
  waveFile.fromScratch(channels.length, SAMPLE_RATE_HZ, "16", channels);
  return waveFile.toBuffer();
}
