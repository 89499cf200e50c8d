import type { SoundId } from "../types/sound";

export const SOUND_NAMES: Record<SoundId, string> = {
  forest: "Forest",
  rain: "Rain",
  "white-noise": "White noise",
  "brown-noise": "Brown noise",
  "pink-noise": "Pink noise",
  "mountain-air": "Mountain air",
  "ocean-waves": "Ocean waves",
  "alpine-creek": "Alpine creek",
  campfire: "Campfire",
  "night-crickets": "Night crickets",
};
