import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { getTimingConfig, IGNORE_SYSTEM_SETTING } from "../../theme/animations";
import { useMotion } from "../../theme/MotionContext";
import type { Theme } from "../../theme/themes";
import { durationMs, radius, size } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";

interface Props {
  /** In the range 0 to 1. */
  fraction: number;
  /** The part of `fraction` that was just earned. It grows in, in the reward color. */
  earnedFraction?: number;
}

/** Decorative: the text beside it states the same figure. */
export function ProgressBar({ fraction, earnedFraction = 0 }: Props) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${(fraction - earnedFraction) * 100}%` }]} />
      {earnedFraction > 0 && <EarnedFill fraction={earnedFraction} />}
    </View>
  );
}

function EarnedFill({ fraction }: { fraction: number }) {
  const styles = useStyles(createStyles);
  const { isReduced } = useMotion();
  const scale = useSharedValue(isReduced ? 1 : 0);
  useEffect(() => {
    const growth = withTiming(1, getTimingConfig(durationMs.reward));
    scale.set(withDelay(durationMs.fade * 2, growth, IGNORE_SYSTEM_SETTING));
  }, [scale]);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scale.get() }] }));
  return (
    <Animated.View style={[styles.earnedFill, { width: `${fraction * 100}%` }, growthStyle]} />
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      height: size.progressBar,
      flexDirection: "row",
      overflow: "hidden",
      borderRadius: radius.full,
      backgroundColor: colors.border,
    },
    fill: { backgroundColor: colors.progress },
    earnedFill: { backgroundColor: colors.rewardFill, transformOrigin: "left" },
  });
