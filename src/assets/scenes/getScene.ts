import type { Scene } from "../../types/scene";
import { alaskaScenes } from "./alaska";
import { atlanticScenes } from "./atlantic";
import { desertScenes } from "./desert";
import { eastScenes } from "./east";
import { islandsScenes } from "./islands";
import { mountainScenes } from "./mountain";
import { createNeutralScene } from "./neutral";
import { pacificScenes } from "./pacific";
import { plainsScenes } from "./plains";

const sceneFactories = new Map(
  [
    pacificScenes,
    mountainScenes,
    desertScenes,
    plainsScenes,
    eastScenes,
    atlanticScenes,
    alaskaScenes,
    islandsScenes,
  ].flatMap(registry => Object.entries(registry)),
);

const sceneCache = new Map<() => Scene, Scene>();

/** Returns the ids of the parks that have their own scene. */
export function getIllustratedParkIds(): string[] {
  return [...sceneFactories.keys()];
}

/** Returns the scene of `parkId`, or the neutral scene. A scene is built on first use. */
export function getScene(parkId: string): Scene {
  const createScene = sceneFactories.get(parkId) ?? createNeutralScene;
  const scene = sceneCache.get(createScene) ?? createScene();
  sceneCache.set(createScene, scene);
  return scene;
}
