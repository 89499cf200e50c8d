import { readFileSync } from "node:fs";
import { WaveFile } from "wavefile";
import { SOUND_IDS } from "../../src/types/sound";
import { renderSoundFile } from "./renderSoundFile";

const NATURE_SOUND_IDS = SOUND_IDS.filter(soundId => !soundId.endsWith("-noise"));

const readSoundFile = soundId => readFileSync(`src/assets/sounds/${soundId}.wav`);

it("keeps all files within 32 MB", () => {
  const byteCount = SOUND_IDS.reduce((sum, soundId) => sum + readSoundFile(soundId).length, 0);

  expect(byteCount).toBeLessThanOrEqual(32_000_000);
});

it.each(SOUND_IDS)("stores %s as 16-bit stereo PCM, which loops without a gap", soundId => {
  expect(new WaveFile(readSoundFile(soundId)).fmt).toMatchObject({
    audioFormat: 1,
    bitsPerSample: 16,
    numChannels: 2,
    sampleRate: 24_000,
  });
});

it.each(NATURE_SOUND_IDS)("gives %s a duration of at least 40 s", soundId => {
  const { data, fmt } = new WaveFile(readSoundFile(soundId));

  expect(data.chunkSize / fmt.byteRate).toBeGreaterThanOrEqual(40);
});

it("reproduces a committed file from its seed", () => {
  expect(readSoundFile("pink-noise").equals(renderSoundFile("pink-noise"))).toBe(true);
});
