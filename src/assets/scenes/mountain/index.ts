import type { SceneRegistry } from "../../../types/scene";
import { createGrandTetonScene } from "./grandTeton";

export const mountainScenes: SceneRegistry = {
  grte: createGrandTetonScene,
};
