import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons/static";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import type { RouteLayout } from "../../domain/route/routeLayout";
import { getTimingConfig, IGNORE_SYSTEM_SETTING } from "../../theme/animations";
import { useMotion } from "../../theme/MotionContext";
import { useTheme } from "../../theme/ThemeContext";
import type { Theme } from "../../theme/themes";
import { radius, size } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";

const DISC_SIZE = 26;
const HALO_SIZE = 40;
const HALO_MIN_SCALE = 0.78;
const PULSE_TIMING = getTimingConfig(1800, Easing.inOut(Easing.sin));

interface HikerMarkerProps {
  layout: RouteLayout;
  progress: SharedValue<number>;
}

export function HikerMarker({ layout: { points, fractions }, progress }: HikerMarkerProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { canLoop } = useMotion();
  const haloScale = useSharedValue(1);

  useEffect(() => {
    haloScale.set(1);
    if (canLoop) {
      const pulse = withTiming(HALO_MIN_SCALE, PULSE_TIMING);
      haloScale.set(withRepeat(pulse, -1, true, undefined, IGNORE_SYSTEM_SETTING));
    }
    return () => cancelAnimation(haloScale);
  }, [canLoop, haloScale]);

  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(progress.get(), fractions, xValues, "clamp") },
      { translateY: interpolate(progress.get(), fractions, yValues, "clamp") },
    ],
  }));
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: haloScale.get() }] }));

  return (
    <Animated.View testID="hiker-marker" style={[styles.marker, positionStyle]}>
      <Animated.View testID="hiker-halo" style={[styles.halo, haloStyle]} />
      <View style={styles.disc}>
        <MaterialDesignIcons name="hiking" size={size.iconSm} color={colors.onAccent} />
      </View>
    </Animated.View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    marker: {
      position: "absolute",
      left: -HALO_SIZE / 2,
      top: -HALO_SIZE / 2,
      width: HALO_SIZE,
      height: HALO_SIZE,
      alignItems: "center",
      justifyContent: "center",
    },
    halo: {
      ...StyleSheet.absoluteFill,
      borderRadius: radius.full,
      backgroundColor: colors.progress,
      opacity: 0.2,
    },
    disc: {
      width: DISC_SIZE,
      height: DISC_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.full,
      backgroundColor: colors.progress,
    },
  });
