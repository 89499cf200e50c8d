import { type ReactNode, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getScene } from "../../assets/scenes/getScene";
import { useTheme } from "../../theme/ThemeContext";
import type { Theme } from "../../theme/themes";
import { radius } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import type { HexColor } from "../../types/scene";
import { Artwork } from "./Artwork";
import { composeScene } from "./composition";
import { getSilhouetteColor } from "./ground";
import { TrailHiker } from "./TrailHiker";

const DEFAULT_OVERLAY_HEIGHT = 170;

interface ParkSceneProps {
  parkId: string;
  height: number;
  /**
   * The height, from the top, within which white text has AA contrast. The artwork in it is dimmed
   * as needed, so pass the real extent of the text.
   */
  overlayHeight?: number;
  hiker?: "standing" | "resting";
  children?: ReactNode;
}

/** A park's landscape across the window, with `children` laid over it. */
export function ParkScene({
  parkId,
  height,
  overlayHeight = DEFAULT_OVERLAY_HEIGHT,
  hiker,
  children,
}: ParkSceneProps) {
  const { width } = useWindowDimensions();
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const drawing = useMemo(() => {
    const scene = getScene(parkId);
    const groundColor = theme.isDark
      ? (theme.colors.background as HexColor)
      : getSilhouetteColor(scene);
    return composeScene(scene, { width, height, overlayHeight }, groundColor);
  }, [parkId, width, height, overlayHeight, theme]);

  return (
    <View style={[styles.frame, { width, height }]}>
      <Artwork {...drawing} />
      {theme.isDark && <View style={styles.seam} />}
      {hiker && <TrailHiker pose={hiker} sceneWidth={width} />}
      {children}
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    frame: {
      overflow: "hidden",
      borderBottomLeftRadius: theme.isDark ? 0 : radius.lg,
      borderBottomRightRadius: theme.isDark ? 0 : radius.lg,
    },
    // Covers the last pixel row, where antialiasing lets the far layers show through the ground.
    seam: {
      position: "absolute",
      left: 0,
      right: 0,
      bottom: -1,
      height: 3,
      backgroundColor: theme.colors.background,
    },
  });
