import { useEffect, useState } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { getTimingConfig } from "../../theme/animations";
import { useMotion } from "../../theme/MotionContext";
import { durationMs } from "../../theme/tokens";
import { RouteDrawing } from "./RouteDrawing";

/** Room around the route for the hiker's halo and the flag. */
const INSET = 20;

interface RouteMapProps {
  encodedRoute: string;
  lengthMiles: number;
  /** The walked fraction, from 0 to 1. */
  progress: number;
}

/**
 * Fills its parent with a trail's route and the hiker's position. A change of `progress` goes
 * through a shared value, so it does not render the drawing.
 */
export function RouteMap({ encodedRoute, lengthMiles, progress }: RouteMapProps) {
  const { isReduced } = useMotion();
  const [frame, setFrame] = useState<LayoutRectangle>();
  const animatedProgress = useSharedValue(progress);

  useEffect(() => {
    animatedProgress.set(
      isReduced ? progress : withTiming(progress, getTimingConfig(durationMs.reward)),
    );
  }, [animatedProgress, isReduced, progress]);

  const title = encodedRoute === "" ? "Schematic route" : "Route map";
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}, ${Math.floor(progress * 100)}% of the trail walked`}
      style={styles.container}
      onLayout={event => setFrame(event.nativeEvent.layout)}>
      {frame && Math.min(frame.width, frame.height) > 2 * INSET && (
        <RouteDrawing
          encodedRoute={encodedRoute}
          lengthMiles={lengthMiles}
          progress={animatedProgress}
          width={frame.width}
          height={frame.height}
          inset={INSET}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignSelf: "stretch" },
});
