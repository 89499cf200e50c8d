import { memo, useMemo } from "react";
import { StyleSheet, Text, View } from "react-native";
import Animated, { useAnimatedProps, type SharedValue } from "react-native-reanimated";
import Svg, { Circle, G, Path, Text as SvgText } from "react-native-svg";
import { getMileMarkers } from "../../domain/route/mileMarkers";
import { getPointAtFraction, layoutRoute, type RouteBox } from "../../domain/route/routeLayout";
import { useTheme } from "../../theme/ThemeContext";
import type { Theme } from "../../theme/themes";
import { fontFamily, typography } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { HikerMarker } from "./HikerMarker";
import { getRouteStrokeProps } from "./routeStroke";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const MARKER_RADIUS = 8.5;
/** The distance between centers at which a mile marker also clears the flag. */
const MARKER_DISTANCE = 28;

interface RouteDrawingProps extends RouteBox {
  encodedRoute: string;
  lengthMiles: number;
  passedMileCount: number;
  progress: SharedValue<number>;
}

export const RouteDrawing = memo(function RouteDrawing(props: RouteDrawingProps) {
  const { encodedRoute, lengthMiles, passedMileCount, progress, width, height, inset } = props;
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
        {getMileMarkers(layout, lengthMiles, MARKER_DISTANCE).map(({ mile, x, y }) => (
          <G key={mile}>
            <Circle
              cx={x}
              cy={y}
              r={MARKER_RADIUS}
              fill={colors.surface}
              stroke={mile <= passedMileCount ? colors.progress : colors.textSecondary}
              strokeWidth={1.5}
            />
            <SvgText
              x={x}
              y={y + 3.5}
              textAnchor="middle"
              fontFamily={fontFamily.semiBold}
              fontSize={mile < 100 ? 10 : 8}
              fill={colors.text}>
              {mile}
            </SvgText>
          </G>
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
