import { StyleSheet, View } from "react-native";
import {
  getProgressFraction,
  getRemainingDistanceSec,
} from "../../domain/progress/attemptProgress";
import type { Recap } from "../../domain/progress/recap";
import { formatInteger, formatTrailPercent } from "../../helpers/formatQuantity";
import { spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Divider } from "../Common/Divider";
import { formatSecAsMiles, formatTrailDistance } from "../Common/formatDistance";
import { Metric, MetricRow } from "../Common/Metric";
import { ProgressBar } from "../Common/ProgressBar";
import { SplitRow } from "../Common/SplitRow";

export function RecapSummaryCard({ recap }: { recap: Recap }) {
  const { session, progress } = recap;
  const { trail } = progress.attempt;
  const fraction = getProgressFraction(progress);

  return (
    <Card>
      <MetricRow>
        <Metric value={String(Math.floor(session.focusedSec / 60))} unit="min" label="Focused" />
        <Metric value={formatSecAsMiles(session.creditedDistanceSec)} unit="mi" label="Earned" />
        <Metric value={formatTrailPercent(fraction)} unit="%" label="Of the trail" />
      </MetricRow>
      <Divider />
      <View accessible style={styles.trail}>
        <SplitRow>
          <AppText variant="bodyStrong" style={styles.trailName}>
            {trail.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatTrailDistance(progress.distanceSec, trail.lengthMiles)}
          </AppText>
        </SplitRow>
        <ProgressBar
          fraction={fraction}
          earnedFraction={session.creditedDistanceSec / progress.lengthSec}
        />
        <AppText variant="caption" color="textSecondary">
          {formatOutlook(recap)}
        </AppText>
      </View>
    </Card>
  );
}

function formatOutlook({ session, progress, hasFinishedTrail }: Recap): string {
  if (session.state === "abandoned") return "Your place on the trail is just where you left it.";
  if (hasFinishedTrail) return "You walked it from end to end.";
  const hikeCount = Math.ceil(getRemainingDistanceSec(progress) / session.focusedSec);
  return hikeCount === 1
    ? "One more hike like this reaches the end."
    : `${formatInteger(hikeCount)} more hikes like this reach the end.`;
}

const styles = StyleSheet.create({
  trail: { gap: spacing.sm },
  trailName: { flexShrink: 1 },
});
