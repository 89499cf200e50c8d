import type { SceneRegistry } from "../../../types/scene";

export const plainsScenes: SceneRegistry = {};
