import type { SceneRegistry } from "../../../types/scene";
import { createArchesScene } from "./arches";

export const desertScenes: SceneRegistry = {
  arch: createArchesScene,
};
