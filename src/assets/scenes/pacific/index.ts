import type { SceneRegistry } from "../../../types/scene";
import { createYosemiteScene } from "./yosemite";

export const pacificScenes: SceneRegistry = {
  yose: createYosemiteScene,
};
