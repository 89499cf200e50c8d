import { useMemo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { ARTBOARD_WIDTH } from "../../assets/scenes/artboard";
import { translateShape } from "../../assets/scenes/kit";
import { getBounds } from "../../assets/scenes/kit/geometry";
import type { Layer } from "../../types/scene";
import { Artwork } from "./Artwork";
import { useLoopPhase } from "./useLoopPhase";

interface ScrollingArtworkProps {
  layer: Layer;
  /** Points per artboard unit. */
  scale: number;
  /** The artboard y coordinate at the top of the parent. */
  originY: number;
  speedPtPerSec: number;
  isMoving: boolean;
}

/** Repeats `layer` horizontally and moves it to the left, wrapping after one artboard width. */
export function ScrollingArtwork({
  layer,
  scale,
  originY,
  speedPtPerSec,
  isMoving,
}: ScrollingArtworkProps) {
  const tileWidth = ARTBOARD_WIDTH * scale;
  const drawing = useMemo(() => {
    const { top, bottom } = getBounds(layer.shape);
    // Tiles -1 and 2 contribute the parts that overhang the artboard.
    const shape = [-1, 0, 1, 2].flatMap(index =>
      translateShape(layer.shape, index * ARTBOARD_WIDTH, 0),
    );
    return {
      viewBox: { x: 0, y: top, width: 2 * ARTBOARD_WIDTH, height: bottom - top },
      layers: [{ ...layer, shape }],
    };
  }, [layer]);
  const phase = useLoopPhase((tileWidth / speedPtPerSec) * 1000, isMoving);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -(phase.get() % 1) * tileWidth }],
  }));
  const frame = {
    top: (drawing.viewBox.y - originY) * scale,
    width: 2 * tileWidth,
    height: drawing.viewBox.height * scale,
  };

  return (
    <Animated.View testID="scene-strip" style={[styles.strip, frame, animatedStyle]}>
      <Artwork {...drawing} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  strip: { position: "absolute", left: 0 },
});
