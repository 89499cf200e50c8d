import type { SceneRegistry } from "../../../types/scene";
import { createCraterLakeScene } from "./craterLake";
import { createKingsCanyonScene } from "./kingsCanyon";
import { createLassenVolcanicScene } from "./lassenVolcanic";
import { createMountRainierScene } from "./mountRainier";
import { createNorthCascadesScene } from "./northCascades";
import { createOlympicScene } from "./olympic";
import { createPinnaclesScene } from "./pinnacles";
import { createRedwoodScene } from "./redwood";
import { createSequoiaScene } from "./sequoia";
import { createYosemiteScene } from "./yosemite";

export const pacificScenes: SceneRegistry = {
  crla: createCraterLakeScene,
  kica: createKingsCanyonScene,
  lavo: createLassenVolcanicScene,
  mora: createMountRainierScene,
  noca: createNorthCascadesScene,
  olym: createOlympicScene,
  pinn: createPinnaclesScene,
  redw: createRedwoodScene,
  sequ: createSequoiaScene,
  yose: createYosemiteScene,
};
