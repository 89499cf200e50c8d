import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { layoutRoute } from "../../domain/route/routeLayout";
import { useTheme } from "../../theme/ThemeContext";
import type { Theme } from "../../theme/themes";
import { radius } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { getRouteStrokeProps } from "./routeStroke";

const INSET_RATIO = 0.18;

interface RouteThumbnailProps {
  encodedRoute: string;
  /** The walked fraction, from 0 to 1. */
  progress: number;
  size: number;
}

/** A decorative tile with the shape of a trail. */
export function RouteThumbnail({ encodedRoute, progress, size }: RouteThumbnailProps) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const layout = useMemo(
    () => layoutRoute(encodedRoute, { width: size, height: size, inset: size * INSET_RATIO }),
    [encodedRoute, size],
  );
  const strokeProps = getRouteStrokeProps(layout);

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Svg width={size} height={size}>
        <Path
          {...strokeProps}
          stroke={colors.textSecondary}
          strokeOpacity={0.75}
          strokeWidth={2}
          strokeDasharray={layout.isSchematic ? [1.5, 4] : undefined}
        />
        {progress > 0 && (
          <Path
            {...strokeProps}
            stroke={colors.progress}
            strokeWidth={2.75}
            strokeDasharray={[layout.length * progress, 2 * layout.length]}
          />
        )}
      </Svg>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: { borderRadius: radius.sm, backgroundColor: colors.surfaceRaised },
  });
