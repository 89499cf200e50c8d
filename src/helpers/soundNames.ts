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

export const SOUND_DESCRIPTIONS: Record<SoundId, string> = {
  forest: "Birdsong and leaves",
  rain: "A steady shower",
  "white-noise": "Bright and even",
  "brown-noise": "Deep and warm",
  "pink-noise": "Soft and balanced",
  "mountain-air": "Wind over a ridge",
  "ocean-waves": "Slow, rolling surf",
  "alpine-creek": "Water over stones",
  campfire: "Crackling logs",
  "night-crickets": "A summer meadow",
};
