import type { SceneRegistry } from "../../../types/scene";
import { createArchesScene } from "./arches";
import { createBryceCanyonScene } from "./bryceCanyon";
import { createCanyonlandsScene } from "./canyonlands";
import { createCapitolReefScene } from "./capitolReef";
import { createCarlsbadCavernsScene } from "./carlsbadCaverns";
import { createChiricahuaScene } from "./chiricahua";
import { createDeathValleyScene } from "./deathValley";
import { createGrandCanyonScene } from "./grandCanyon";
import { createJoshuaTreeScene } from "./joshuaTree";
import { createPetrifiedForestScene } from "./petrifiedForest";
import { createSaguaroScene } from "./saguaro";
import { createWhiteSandsScene } from "./whiteSands";
import { createZionScene } from "./zion";

export const desertScenes: SceneRegistry = {
  arch: createArchesScene,
  brca: createBryceCanyonScene,
  cany: createCanyonlandsScene,
  care: createCapitolReefScene,
  cave: createCarlsbadCavernsScene,
  chir: createChiricahuaScene,
  deva: createDeathValleyScene,
  grca: createGrandCanyonScene,
  jotr: createJoshuaTreeScene,
  pefo: createPetrifiedForestScene,
  sagu: createSaguaroScene,
  whsa: createWhiteSandsScene,
  zion: createZionScene,
};
