import type { SceneRegistry } from "../../../types/scene";
import { createBadlandsScene } from "./badlands";
import { createBigBendScene } from "./bigBend";
import { createGuadalupeMountainsScene } from "./guadalupeMountains";
import { createTheodoreRooseveltScene } from "./theodoreRoosevelt";
import { createWindCaveScene } from "./windCave";

export const plainsScenes: SceneRegistry = {
  badl: createBadlandsScene,
  bibe: createBigBendScene,
  gumo: createGuadalupeMountainsScene,
  thro: createTheodoreRooseveltScene,
  wica: createWindCaveScene,
};
