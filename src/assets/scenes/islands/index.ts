import type { SceneRegistry } from "../../../types/scene";

export const islandsScenes: SceneRegistry = {};
