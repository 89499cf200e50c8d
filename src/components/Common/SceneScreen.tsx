import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { darkTheme, type Theme } from "../../theme/themes";
import { spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { LightStatusBar } from "./LightStatusBar";
import { ScreenFooter } from "./ScreenFooter";

interface Props {
  /** Full-width artwork that extends under the status bar. */
  scene: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The scroll distance over which the backdrop of the status bar fades in. */
const BACKDROP_FADE_DISTANCE = spacing.xxl;

/** A scrolling page that begins with artwork, which the first card overlaps slightly. */
export function SceneScreen({ scene, footer, children }: Props) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollY.set(event.contentOffset.y));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(scrollY.get() / BACKDROP_FADE_DISTANCE, 1),
  }));
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <Animated.ScrollView
        bounces={false}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.scrollContent}>
        {scene}
        <View style={[styles.content, !footer && styles.contentWithoutFooter]}>{children}</View>
      </Animated.ScrollView>
      <Animated.View style={[styles.statusBarBackdrop, { height: insets.top }, backdropStyle]} />
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    scrollContent: { flexGrow: 1 },
    content: {
      gap: spacing.md,
      marginTop: -spacing.md,
      paddingHorizontal: spacing.lg,
    },
    contentWithoutFooter: { paddingBottom: spacing.lg },
    statusBarBackdrop: {
      position: "absolute",
      top: 0,
      left: 0,
      right: 0,
      pointerEvents: "none",
      backgroundColor: darkTheme.colors.background,
    },
  });
