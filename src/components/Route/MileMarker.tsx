import Animated, { useAnimatedProps, type SharedValue } from "react-native-reanimated";
import { Circle, G, Text as SvgText } from "react-native-svg";
import { useTheme } from "../../theme/ThemeContext";
import { fontFamily } from "../../theme/tokens";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RADIUS = 8.5;

interface Props {
  mile: number;
  x: number;
  y: number;
  lengthMiles: number;
  progress: SharedValue<number>;
}

/** A numbered ring that takes the progress color once the hiker has passed it. */
export function MileMarker({ mile, x, y, lengthMiles, progress }: Props) {
  const { colors } = useTheme();
  const ringProps = { cx: x, cy: y, r: RADIUS, strokeWidth: 1.5 };
  const passedProps = useAnimatedProps(() => ({
    strokeOpacity: progress.get() * lengthMiles >= mile ? 1 : 0,
  }));
  return (
    <G>
      <Circle {...ringProps} fill={colors.surface} stroke={colors.textSecondary} />
      <AnimatedCircle
        {...ringProps}
        fill="none"
        stroke={colors.progress}
        animatedProps={passedProps}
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
  );
}
