import type { SceneRegistry } from "../../../types/scene";
import { createCongareeScene } from "./congaree";
import { createCuyahogaValleyScene } from "./cuyahogaValley";
import { createEvergladesScene } from "./everglades";
import { createGatewayArchScene } from "./gatewayArch";
import { createGreatSmokyMountainsScene } from "./greatSmokyMountains";
import { createHotSpringsScene } from "./hotSprings";
import { createIndianaDunesScene } from "./indianaDunes";
import { createIsleRoyaleScene } from "./isleRoyale";
import { createMammothCaveScene } from "./mammothCave";
import { createNewRiverGorgeScene } from "./newRiverGorge";
import { createShenandoahScene } from "./shenandoah";
import { createVoyageursScene } from "./voyageurs";

export const eastScenes: SceneRegistry = {
  cong: createCongareeScene,
  cuva: createCuyahogaValleyScene,
  ever: createEvergladesScene,
  grsm: createGreatSmokyMountainsScene,
  hosp: createHotSpringsScene,
  indu: createIndianaDunesScene,
  isro: createIsleRoyaleScene,
  jeff: createGatewayArchScene,
  maca: createMammothCaveScene,
  neri: createNewRiverGorgeScene,
  shen: createShenandoahScene,
  voya: createVoyageursScene,
};
