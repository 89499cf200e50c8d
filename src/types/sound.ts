import * as z from "zod/mini";

/** Each id is also the base name of a WAV file in `src/assets/sounds/`. */
export const SOUND_IDS = [
  "forest",
  "rain",
  "white-noise",
  "brown-noise",
  "pink-noise",
  "mountain-air",
  "ocean-waves",
  "alpine-creek",
  "campfire",
  "night-crickets",
] as const;

export const soundIdSchema = z.enum(SOUND_IDS);
export type SoundId = z.infer<typeof soundIdSchema>;
