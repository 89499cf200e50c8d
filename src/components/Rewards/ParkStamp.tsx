import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useTheme } from "../../theme/ThemeContext";
import { radius } from "../../theme/tokens";
import { ParkThumbnail } from "../Scene/ParkThumbnail";

/** The diameter of the picture as a fraction of `size`. */
const PICTURE_RATIO = 0.8;
const RING_RADIUS = 47;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface ParkStampProps {
  parkId: string;
  isStamped: boolean;
  size: number;
}

/** A park's decorative passport stamp: a beaded gold ring, or a dashed one until it is earned. */
export function ParkStamp({ parkId, isStamped, size }: ParkStampProps) {
  const { colors } = useTheme();
  const pictureSize = { width: size * PICTURE_RATIO, height: size * PICTURE_RATIO };

  return (
    <View aria-hidden style={[styles.stamp, { width: size, height: size }]}>
      <View style={[styles.picture, !isStamped && styles.unstampedPicture]}>
        <ParkThumbnail parkId={parkId} style={pictureSize} />
      </View>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        {isStamped && <Circle r={45} fill="none" stroke={colors.rewardFill} strokeWidth={4.5} />}
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={isStamped ? colors.rewardFill : colors.textSecondary}
          strokeOpacity={isStamped ? 1 : 0.5}
          strokeWidth={isStamped ? 5.5 : 2}
          strokeLinecap="round"
          strokeDasharray={
            isStamped ? [0.1, RING_LENGTH / 36 - 0.1] : [RING_LENGTH / 48, RING_LENGTH / 48]
          }
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { alignItems: "center", justifyContent: "center" },
  picture: { borderRadius: radius.full, overflow: "hidden" },
  unstampedPicture: { opacity: 0.25 },
});
