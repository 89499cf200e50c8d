import { memo, useEffect } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { getTimingConfig } from "../../theme/animations";
import { useMotion } from "../../theme/MotionContext";
import { durationMs } from "../../theme/tokens";
import type { HikerPose } from "../../types/scene";
import { DESTINATION_PARTS, HIKER_PARTS } from "./hikerParts";
import { getSkeleton, type Skeleton, WALK_CYCLE_MS } from "./skeleton";
import { useLoopPhase } from "./useLoopPhase";

export const HIKER_WIDTH = 48;
const HIKER_HEIGHT = 58;

function renderParts(parts: ViewStyle[]) {
  return parts.map((part, index) => <View key={index} style={part} />);
}

interface BoneProps {
  skeleton: DerivedValue<Skeleton>;
  jointName: keyof Skeleton;
  parts: ViewStyle[];
}

function Bone({ skeleton, jointName, parts }: BoneProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, angle } = skeleton.get()[jointName];
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: `${angle}rad` }] };
  });
  return <Animated.View style={[styles.origin, animatedStyle]}>{renderParts(parts)}</Animated.View>;
}

interface HikerProps {
  pose: HikerPose;
  style?: StyleProp<ViewStyle>;
}

/** A 48 by 58 pt figure with its feet at the bottom center. It stands while loops are disabled. */
export const Hiker = memo(function Hiker({ pose, style }: HikerProps) {
  const { canLoop } = useMotion();
  const isWalking = pose === "walking" && canLoop;
  const isSeated = pose === "resting";
  const phase = useLoopPhase(WALK_CYCLE_MS, isWalking);
  const stride = useSharedValue(0);
  useEffect(() => {
    stride.set(withTiming(isWalking ? 1 : 0, getTimingConfig(durationMs.fade)));
  }, [isWalking, stride]);
  const skeleton = useDerivedValue(() =>
    getSkeleton(phase.get(), isSeated ? 0 : stride.get(), isSeated),
  );

  return (
    <View testID={isWalking ? "hiker-walking" : "hiker-static"} style={[styles.figure, style]}>
      {isSeated && <View style={styles.origin}>{renderParts(DESTINATION_PARTS)}</View>}
      {HIKER_PARTS.map((bone, index) => (
        <Bone key={index} skeleton={skeleton} {...bone} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  figure: { width: HIKER_WIDTH, height: HIKER_HEIGHT },
  origin: { position: "absolute", left: HIKER_WIDTH / 2, top: HIKER_HEIGHT },
});
