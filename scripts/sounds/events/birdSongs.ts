import type { Random } from "../../random";
import type { Tone } from "./createTone";

interface Note extends Tone {
  gain: number;
  /** The silence before the next note. A negative value overlaps them, as a bird's two voices do. */
  gapSec: number;
}

/** Returns one song of a species. No two calls return the same song. */
export type CreateSong = (random: Random) => Note[];

function repeatNotes(count: number, createNotes: (fraction: number) => Note[]): Note[] {
  return Array.from({ length: count }, (_, index) => createNotes(index / (count - 1))).flat();
}

/** Louder in the middle of a song than at its ends. */
function getArchGain(fraction: number): number {
  return 0.3 + 0.7 * Math.sin(Math.PI * fraction ** 1.4);
}

/** A robin: a carol of slurred phrases that rise and fall. */
export const createRobinSong: CreateSong = random =>
  repeatNotes(random.getInteger(4, 7), () => {
    const syllableCount = random.getInteger(2, 3);
    const baseHz = random.getUniform(2150, 2800);
    return repeatNotes(syllableCount, fraction => [
      {
        durationSec: random.getUniform(0.06, 0.13),
        pitchesHz: Array.from({ length: 4 }, () => baseHz * random.getLogUniform(0.86, 1.24)),
        vibrato: { rateHz: random.getUniform(45, 90), depth: random.getUniform(0, 0.035) },
        gain: random.getUniform(0.6, 1),
        gapSec: fraction === 1 ? random.getUniform(0.14, 0.24) : 0.018,
      },
    ]);
  });

/** A hermit thrush: one held note, then a flute-like cascade on its overtones. */
export const createThrushSong: CreateSong = random => {
  const baseHz = random.getLogUniform(1900, 2900);
  const heldNote = {
    durationSec: random.getUniform(0.28, 0.4),
    pitchesHz: [baseHz * 0.99, baseHz, baseHz * 1.004],
    gain: 0.7,
    gapSec: 0.04,
  };
  const cascade = repeatNotes(random.getInteger(10, 15), fraction => {
    const pitchHz = (baseHz * random.getInteger(6, 10)) / 6;
    return [
      {
        durationSec: random.getUniform(0.045, 0.11),
        pitchesHz: [pitchHz * random.getUniform(0.92, 1.08), pitchHz, pitchHz],
        vibrato: { rateHz: 55, depth: 0.03 * fraction },
        gain: 1 - 0.75 * fraction,
        gapSec: random.getUniform(-0.02, 0.02),
      },
    ];
  });
  return [heldNote, ...cascade];
};

/** A yellowthroat: one figure of three sweeps, several times in a row. */
export const createWarblerSong: CreateSong = random => {
  const scale = random.getUniform(0.94, 1.05);
  const createSweep = (durationSec: number, pitchesHz: number[], gain: number): Note => ({
    durationSec: durationSec * random.getUniform(0.95, 1.05),
    pitchesHz: pitchesHz.map(pitchHz => pitchHz * scale * random.getUniform(0.98, 1.02)),
    gain,
    gapSec: 0.028,
  });
  return repeatNotes(random.getInteger(4, 6), fraction => [
    createSweep(0.09, [3500, 4700, 5300, 4900], 0.8 * getArchGain(fraction)),
    createSweep(0.06, [5600, 4100, 3400], 0.7 * getArchGain(fraction)),
    createSweep(0.1, [3900, 3100, 2900, 3400], getArchGain(fraction)),
  ]);
};

/** A junco: an even trill of falling notes. */
export const createJuncoSong: CreateSong = random => {
  const topHz = random.getUniform(5200, 6000);
  const gapSec = random.getUniform(0.025, 0.04);
  return repeatNotes(random.getInteger(14, 22), fraction => [
    {
      durationSec: 0.045,
      pitchesHz: [1, 0.8, 0.68, 0.72].map(ratio => ratio * topHz * (1 - 0.03 * fraction)),
      gain: getArchGain(fraction) * random.getUniform(0.85, 1),
      gapSec,
    },
  ]);
};

/** A willow warbler: soft notes that descend and slow down. */
export const createDescendingSong: CreateSong = random =>
  repeatNotes(random.getInteger(10, 16), fraction => {
    const pitchHz = (4600 - 2100 * fraction) * random.getUniform(0.95, 1.05);
    return [
      {
        durationSec: 0.07 + 0.08 * fraction,
        pitchesHz: [1.15, 1.02, 0.88, 0.96].map(ratio => ratio * pitchHz),
        gain: getArchGain(fraction),
        gapSec: random.getUniform(0.045, 0.07),
      },
    ];
  });

/** The short, high contact calls of a kinglet. */
export const createContactCalls: CreateSong = random =>
  repeatNotes(random.getInteger(2, 4), () => [
    {
      durationSec: random.getUniform(0.04, 0.1),
      pitchesHz: [6400, 7600, 6900].map(pitchHz => pitchHz * random.getUniform(0.95, 1.05)),
      vibrato: { rateHz: 130, depth: 0.025 },
      gain: random.getUniform(0.4, 1),
      gapSec: random.getUniform(0.08, 0.25),
    },
  ]);
