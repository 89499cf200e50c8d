import type { SceneRegistry } from "../../../types/scene";
import { createDenaliScene } from "./denali";
import { createGatesOfTheArcticScene } from "./gatesOfTheArctic";
import { createGlacierBayScene } from "./glacierBay";
import { createKatmaiScene } from "./katmai";
import { createKenaiFjordsScene } from "./kenaiFjords";
import { createKobukValleyScene } from "./kobukValley";
import { createLakeClarkScene } from "./lakeClark";
import { createWrangellStEliasScene } from "./wrangellStElias";

export const alaskaScenes: SceneRegistry = {
  dena: createDenaliScene,
  gaar: createGatesOfTheArcticScene,
  glba: createGlacierBayScene,
  katm: createKatmaiScene,
  kefj: createKenaiFjordsScene,
  kova: createKobukValleyScene,
  lacl: createLakeClarkScene,
  wrst: createWrangellStEliasScene,
};
