import { StyleSheet, View } from "react-native";
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGoBack } from "../../hooks/useGoBack";
import { darkTheme } from "../../theme/themes";
import { size, spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { IconButton } from "../Common/IconButton";

interface Props {
  title: string;
  scrollY: SharedValue<number>;
  /** The height of the artwork below the status bar. */
  sceneHeight: number;
}

const BAR_HEIGHT = size.touchTarget + 2 * spacing.sm;

/** The back button. A bar with `title` fades in behind it as the artwork scrolls away. */
export function TrailsTopBar({ title, scrollY, sceneHeight }: Props) {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const backdropStyle = useAnimatedStyle(() => {
    const endY = sceneHeight - BAR_HEIGHT;
    return { opacity: interpolate(scrollY.get(), [endY / 2, endY], [0, 1], "clamp") };
  });
  return (
    <View style={[styles.bar, { height: insets.top + BAR_HEIGHT }]}>
      <Animated.View
        aria-hidden
        style={[styles.backdrop, { paddingTop: insets.top }, backdropStyle]}>
        <AppText variant="headline" color="onScene" align="center" numberOfLines={1}>
          {title}
        </AppText>
      </Animated.View>
      <IconButton icon="chevron-left" label="Back" variant="scene" onPress={goBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    justifyContent: "flex-end",
    paddingLeft: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: "box-none",
  },
  backdrop: {
    ...StyleSheet.absoluteFill,
    justifyContent: "center",
    paddingHorizontal: size.touchTarget + spacing.xl,
    pointerEvents: "none",
    backgroundColor: darkTheme.colors.background,
  },
});
