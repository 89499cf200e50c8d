import { StyleSheet } from "react-native";
import { ARTBOARD_HEIGHT, ARTBOARD_WIDTH, GROUND_Y } from "../../assets/scenes/artboard";
import type { HikerPose } from "../../types/scene";
import { Hiker, HIKER_WIDTH } from "./Hiker";

const HIKER_X = 132;

/** Positions the hiker on the trail of a scene that is `sceneWidth` points wide. */
export function TrailHiker({ pose, sceneWidth }: { pose: HikerPose; sceneWidth: number }) {
  const scale = sceneWidth / ARTBOARD_WIDTH;
  const position = {
    left: HIKER_X * scale - HIKER_WIDTH / 2,
    bottom: (ARTBOARD_HEIGHT - GROUND_Y) * scale,
  };
  return <Hiker pose={pose} style={[styles.hiker, position]} />;
}

const styles = StyleSheet.create({
  hiker: { position: "absolute" },
});
