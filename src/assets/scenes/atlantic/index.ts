import type { SceneRegistry } from "../../../types/scene";
import { createAcadiaScene } from "./acadia";

export const atlanticScenes: SceneRegistry = {
  acad: createAcadiaScene,
};
