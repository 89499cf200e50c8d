import type { SceneRegistry } from "../../../types/scene";

export const eastScenes: SceneRegistry = {};
