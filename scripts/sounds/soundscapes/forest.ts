import type { Random } from "../../random";
import { createDrift } from "../dsp/curves";
import { addEvent, mixLayers, scatterEvents, type Layer } from "../dsp/mix";
import { createModulatedNoise } from "../dsp/noise";
import { addReverb } from "../dsp/reverb";
import { createSilence, convertDbToGain, type Stereo } from "../dsp/signal";
import {
  createContactCalls,
  createDescendingSong,
  createJuncoSong,
  createRobinSong,
  createThrushSong,
  createWarblerSong,
  type CreateSong,
} from "../events/birdSongs";
import { createImpact, type Material } from "../events/createImpact";
import { createTone } from "../events/createTone";

const LOOP_SEC = 48;

interface Bird {
  createSong: CreateSong;
  /** At least 3 songs per loop, so that none of them marks the loop. */
  songCount: number;
  pan: number;
  levelDb: number;
  wetDb: number;
}

const BIRDS: Bird[] = [
  { createSong: createThrushSong, songCount: 5, pan: -0.45, levelDb: -1, wetDb: -2 },
  { createSong: createRobinSong, songCount: 4, pan: 0.5, levelDb: -1, wetDb: -5 },
  { createSong: createWarblerSong, songCount: 4, pan: 0.1, levelDb: -3, wetDb: -5 },
  { createSong: createJuncoSong, songCount: 4, pan: -0.75, levelDb: -11, wetDb: 0 },
  { createSong: createContactCalls, songCount: 9, pan: 0.7, levelDb: -14, wetDb: -3 },
  { createSong: createDescendingSong, songCount: 5, pan: -0.2, levelDb: -11, wetDb: 3 },
  { createSong: createThrushSong, songCount: 7, pan: 0.8, levelDb: -14, wetDb: 6 },
  { createSong: createRobinSong, songCount: 7, pan: -0.8, levelDb: -14, wetDb: 6 },
  { createSong: createWarblerSong, songCount: 6, pan: 0.4, levelDb: -17, wetDb: 6 },
];

const LEAF: Material = {
  burstSec: [0.002, 0.012],
  resonanceHz: [2000, 9000],
  resonanceCount: 1,
  quality: 1.2,
};
const CANOPY_SPECTRUM = {
  20: -20,
  60: 0,
  125: 0,
  250: -7,
  500: -12,
  1000: -12,
  4000: -24,
  12000: -34,
};

function renderBird(random: Random, bird: Bird): Layer {
  const output = createSilence(LOOP_SEC);
  const offset = random.getUniform(0, 1);
  for (let songIndex = 0; songIndex < bird.songCount; songIndex++) {
    let timeSec = ((offset + songIndex + random.getUniform(0, 0.45)) * LOOP_SEC) / bird.songCount;
    // The bird turns its head between songs.
    const songGain = convertDbToGain(random.getUniform(-3, 0));
    const pan = bird.pan + random.getUniform(-0.1, 0.1);
    for (const note of bird.createSong(random)) {
      addEvent(output, timeSec, { signal: createTone(note), gain: songGain * note.gain, pan });
      timeSec += note.durationSec + note.gapSec;
    }
  }
  return [addReverb(random, output, { decaySec: 1.7, wetDb: bird.wetDb }), bird.levelDb];
}

export function renderForest(random: Random): Stereo {
  const breeze = createDrift(random, LOOP_SEC, 0.25);
  const canopy = createModulatedNoise(
    random,
    LOOP_SEC,
    CANOPY_SPECTRUM,
    channelIndex => timeSec => convertDbToGain(2.5 * breeze(timeSec - 0.7 * channelIndex)),
  );
  const leaves = scatterEvents(
    random,
    LOOP_SEC,
    timeSec => 250 * 3 ** breeze(timeSec),
    () => ({
      signal: createImpact(random, LEAF),
      gain: random.getSkewedGain(2),
      pan: random.getUniform(-1, 1),
    }),
  );
  return mixLayers([...BIRDS.map(bird => renderBird(random, bird)), [canopy, -5], [leaves, -15]]);
}
