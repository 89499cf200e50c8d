import type { SceneRegistry } from "../../../types/scene";
import { createAmericanSamoaScene } from "./americanSamoa";
import { createBiscayneScene } from "./biscayne";
import { createChannelIslandsScene } from "./channelIslands";
import { createDryTortugasScene } from "./dryTortugas";
import { createHaleakalaScene } from "./haleakala";
import { createHawaiiVolcanoesScene } from "./hawaiiVolcanoes";
import { createVirginIslandsScene } from "./virginIslands";

export const islandsScenes: SceneRegistry = {
  bisc: createBiscayneScene,
  chis: createChannelIslandsScene,
  drto: createDryTortugasScene,
  hale: createHaleakalaScene,
  havo: createHawaiiVolcanoesScene,
  npsa: createAmericanSamoaScene,
  viis: createVirginIslandsScene,
};
