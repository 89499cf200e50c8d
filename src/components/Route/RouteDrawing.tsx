import { memo, useMemo } from "react";
import { StyleSheet, Text, View } from "react-native";
import Animated, { useAnimatedProps, type SharedValue } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { getMileMarkers } from "../../domain/route/mileMarkers";
import { getPointAtFraction, layoutRoute, type RouteBox } from "../../domain/route/routeLayout";
import { useTheme } from "../../theme/ThemeContext";
import type { Theme } from "../../theme/themes";
import { typography } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { HikerMarker } from "./HikerMarker";
import { MileMarker } from "./MileMarker";
import { getRouteStrokeProps } from "./routeStroke";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The distance between centers at which a mile marker also clears the flag. */
const MARKER_DISTANCE = 28;

interface RouteDrawingProps extends RouteBox {
  encodedRoute: string;
  lengthMiles: number;
  progress: SharedValue<number>;
}

export const RouteDrawing = memo(function RouteDrawing(props: RouteDrawingProps) {
  const { encodedRoute, lengthMiles, progress, width, height, inset } = props;
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const layout = useMemo(
    () => layoutRoute(encodedRoute, { width, height, inset }),
    [encodedRoute, width, height, inset],
  );
  const { length, isSchematic } = layout;
  const walkedProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - progress.get()) }));
  const strokeProps = getRouteStrokeProps(layout);
  const start = getPointAtFraction(layout, 0);
  const end = getPointAtFraction(layout, 1);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path {...strokeProps} stroke={colors.surfaceRaised} strokeWidth={11} />
        <Path
          {...strokeProps}
          stroke={colors.textSecondary}
          strokeOpacity={0.7}
          strokeWidth={2.5}
          strokeDasharray={isSchematic ? [4, 7] : undefined}
        />
        <AnimatedPath
          {...strokeProps}
          stroke={colors.progress}
          strokeWidth={4}
          strokeDasharray={[length, 2 * length]}
          animatedProps={walkedProps}
        />
        {getMileMarkers(layout, lengthMiles, MARKER_DISTANCE).map(marker => (
          <MileMarker key={marker.mile} {...marker} lengthMiles={lengthMiles} progress={progress} />
        ))}
        <Circle
          cx={start.x}
          cy={start.y}
          r={5}
          fill={colors.surface}
          stroke={colors.progress}
          strokeWidth={3}
        />
        <Path
          d={`M${end.x} ${end.y}v-18h13l-3 4.5l3 4.5h-13`}
          fill={colors.rewardFill}
          stroke={colors.reward}
          strokeWidth={1.75}
          strokeLinejoin="round"
        />
        <Circle cx={end.x} cy={end.y} r={3} fill={colors.reward} />
      </Svg>
      {isSchematic && (
        <Text maxFontSizeMultiplier={1.3} style={styles.schematicLabel}>
          Schematic route
        </Text>
      )}
      <HikerMarker layout={layout} progress={progress} />
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    schematicLabel: {
      ...typography.footnote,
      position: "absolute",
      right: 0,
      bottom: 0,
      color: colors.textSecondary,
    },
  });
