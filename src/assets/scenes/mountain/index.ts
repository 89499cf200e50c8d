import type { SceneRegistry } from "../../../types/scene";
import { createBlackCanyonScene } from "./blackCanyon";
import { createGlacierScene } from "./glacier";
import { createGrandTetonScene } from "./grandTeton";
import { createGreatBasinScene } from "./greatBasin";
import { createGreatSandDunesScene } from "./greatSandDunes";
import { createMesaVerdeScene } from "./mesaVerde";
import { createRockyMountainScene } from "./rockyMountain";
import { createYellowstoneScene } from "./yellowstone";

export const mountainScenes: SceneRegistry = {
  blca: createBlackCanyonScene,
  glac: createGlacierScene,
  grte: createGrandTetonScene,
  grba: createGreatBasinScene,
  grsa: createGreatSandDunesScene,
  meve: createMesaVerdeScene,
  romo: createRockyMountainScene,
  yell: createYellowstoneScene,
};
