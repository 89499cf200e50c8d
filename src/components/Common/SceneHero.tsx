import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMeasuredHeight } from "../../hooks/useMeasuredHeight";
import { spacing } from "../../theme/tokens";
import { ParkScene } from "../Scene/ParkScene";

const ESTIMATED_TITLE_HEIGHT = 62;
/** The least share of the window's height that stays free of the title. */
const MIN_LANDSCAPE_FRACTION = 0.25;

interface Props {
  parkId: string;
  /** The share of the window's height. The scene grows if a long title needs more. */
  heightFraction: number;
  hiker?: "standing" | "resting";
  /** A row of a title and buttons, laid over the sky. */
  children: ReactNode;
}

export function SceneHero({ parkId, heightFraction, hiker, children }: Props) {
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [titleHeight, handleLayout] = useMeasuredHeight(ESTIMATED_TITLE_HEIGHT);
  const overlayHeight = insets.top + titleHeight;
  const height = Math.max(
    window.height * heightFraction,
    overlayHeight + window.height * MIN_LANDSCAPE_FRACTION,
  );
  return (
    <ParkScene
      parkId={parkId}
      height={Math.round(height)}
      overlayHeight={overlayHeight}
      hiker={hiker}>
      <View onLayout={handleLayout} style={[styles.titleRow, { marginTop: insets.top }]}>
        {children}
      </View>
    </ParkScene>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
