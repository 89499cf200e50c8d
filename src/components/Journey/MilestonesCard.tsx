import { StyleSheet, View } from "react-native";
import { convertMilesToSec } from "../../domain/progress/distance";
import { isUnlocked, MILESTONES } from "../../domain/progress/milestones";
import { spacing } from "../../theme/tokens";
import { Card } from "../Common/Card";
import { formatDistance } from "../Common/formatDistance";
import { MilestoneBadge } from "../Rewards/MilestoneBadge";
import { CardTitle } from "./CardTitle";

const BADGE_SIZE = 68;

/** "1 mile", "26.2 miles" */
function formatThreshold(thresholdMiles: number): string {
  return `${thresholdMiles} ${thresholdMiles === 1 ? "mile" : "miles"}`;
}

export function MilestonesCard({ lifetimeDistanceSec }: { lifetimeDistanceSec: number }) {
  const nextMilestone = MILESTONES.find(milestone => !isUnlocked(milestone, lifetimeDistanceSec));
  const detail = nextMilestone
    ? `${formatDistance(convertMilesToSec(nextMilestone.thresholdMiles) - lifetimeDistanceSec)} to the next`
    : "All unlocked";
  return (
    <Card>
      <CardTitle title="Milestones" detail={detail} />
      <View style={styles.grid}>
        {MILESTONES.map(milestone => {
          const unlocked = isUnlocked(milestone, lifetimeDistanceSec);
          const state = unlocked ? "unlocked" : "locked";
          return (
            <View
              key={milestone.thresholdMiles}
              accessible
              role="img"
              aria-label={`${formatThreshold(milestone.thresholdMiles)}, ${milestone.name}, ${state}`}
              style={styles.cell}>
              <MilestoneBadge
                thresholdMiles={milestone.thresholdMiles}
                isUnlocked={unlocked}
                size={BADGE_SIZE}
              />
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  cell: { width: "25%", alignItems: "center" },
});
