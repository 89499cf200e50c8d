import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { PREVIEW_DURATION_MS } from "../../domain/sound/playback";
import { getTimingConfig } from "../../theme/animations";
import type { Theme } from "../../theme/themes";
import { size } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";

/** Fills over the duration of a preview, also under Reduce Motion since it is information. */
export function PreviewProgress({ label }: { label: string }) {
  const styles = useStyles(createStyles);
  const fraction = useSharedValue(0);
  useEffect(() => {
    fraction.set(withTiming(1, getTimingConfig(PREVIEW_DURATION_MS, Easing.linear)));
  }, [fraction]);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fraction.get() }] }));
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { height: size.progressBar, backgroundColor: colors.border },
    fill: { flex: 1, backgroundColor: colors.progress, transformOrigin: "left" },
  });
