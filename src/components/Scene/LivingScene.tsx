import { type ReactNode, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ARTBOARD_HEIGHT, ARTBOARD_WIDTH } from "../../assets/scenes/artboard";
import { getScene } from "../../assets/scenes/getScene";
import { createLayer } from "../../assets/scenes/kit";
import { useMotion } from "../../theme/MotionContext";
import { darkTheme } from "../../theme/themes";
import type { HexColor, HikerPose } from "../../types/scene";
import { Artwork } from "./Artwork";
import { composeBackdrop } from "./composition";
import { BANK_SHAPE, drawTrail } from "./ground";
import { ScrollingArtwork } from "./ScrollingArtwork";
import { WALK_SPEED_PT_PER_SEC } from "./skeleton";
import { TrailHiker } from "./TrailHiker";

const DEFAULT_OVERLAY_HEIGHT = 270;
const CLOUD_SPEED_PT_PER_SEC = 1.6;
const BANK_SPEED_PT_PER_SEC = 6;
const GROUND_COLOR = darkTheme.colors.background as HexColor;

interface LivingSceneProps {
  parkId: string;
  height: number;
  /** The height, from the top, within which white text has AA contrast. */
  overlayHeight?: number;
  pose: HikerPose;
  children?: ReactNode;
}

/** The animated landscape of a session, on the dark page color, with `children` laid over it. */
export function LivingScene({
  parkId,
  height,
  overlayHeight = DEFAULT_OVERLAY_HEIGHT,
  pose,
  children,
}: LivingSceneProps) {
  const { width } = useWindowDimensions();
  const { canLoop } = useMotion();
  const scene = getScene(parkId);
  const { viewBox, sky, land } = useMemo(
    () => composeBackdrop(scene, { width, height, overlayHeight }),
    [scene, width, height, overlayHeight],
  );
  const bank = useMemo(() => createLayer(GROUND_COLOR, scene.foreground, BANK_SHAPE), [scene]);
  const trail = useMemo(() => createLayer(GROUND_COLOR, drawTrail(scene)), [scene]);
  const scale = width / ARTBOARD_WIDTH;
  const nearProps = {
    scale,
    originY: ARTBOARD_HEIGHT - viewBox.height,
    isMoving: canLoop && pose === "walking",
  };

  return (
    <View style={[styles.frame, { width, height }]}>
      <Artwork viewBox={viewBox} layers={sky} />
      {scene.clouds && (
        <ScrollingArtwork
          layer={scene.clouds}
          scale={scale}
          originY={viewBox.y}
          speedPtPerSec={CLOUD_SPEED_PT_PER_SEC}
          isMoving={canLoop}
        />
      )}
      <Artwork viewBox={viewBox} layers={land} />
      <ScrollingArtwork layer={bank} speedPtPerSec={BANK_SPEED_PT_PER_SEC} {...nearProps} />
      <ScrollingArtwork layer={trail} speedPtPerSec={WALK_SPEED_PT_PER_SEC} {...nearProps} />
      <TrailHiker pose={pose} sceneWidth={width} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
});
