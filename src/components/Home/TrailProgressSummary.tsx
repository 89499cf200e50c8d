import { StyleSheet, View } from "react-native";
import { getLengthSec } from "../../domain/progress/distance";
import { formatMiles, formatTrailPercent } from "../../helpers/formatQuantity";
import { formatDuration } from "../../helpers/formatTime";
import { spacing } from "../../theme/tokens";
import type { TrailSnapshot } from "../../types/trail";
import { AppText } from "../Common/AppText";
import { formatSecAsMiles } from "../Common/formatDistance";
import { ProgressBar } from "../Common/ProgressBar";
import { SplitRow } from "../Common/SplitRow";

interface Props {
  trail: TrailSnapshot;
  distanceSec: number;
}

export function TrailProgressSummary({ trail, distanceSec }: Props) {
  const lengthSec = getLengthSec(trail);
  const fraction = distanceSec / lengthSec;
  return (
    <View accessible style={styles.container}>
      <SplitRow>
        <AppText variant="figure">
          {formatSecAsMiles(distanceSec)}
          <AppText variant="label" color="textSecondary">
            {` of ${formatMiles(trail.lengthMiles)} mi`}
          </AppText>
        </AppText>
        <AppText variant="bodyStrong" color="accentText">
          {`${formatTrailPercent(fraction)}%`}
        </AppText>
      </SplitRow>
      <ProgressBar fraction={fraction} />
      <AppText variant="caption" color="textSecondary">
        {distanceSec < lengthSec
          ? `About ${formatDuration(lengthSec - distanceSec)} of focus to the end`
          : "You reached the end of this trail."}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
