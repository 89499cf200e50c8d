import type { HistoryDifference } from "../../domain/journey/compareHistories";
import { formatCount } from "../../helpers/formatQuantity";
import { formatDuration } from "../../helpers/formatTime";
import type { Change } from "../Common/ChangeList";
import { formatDistance } from "../Common/formatDistance";

function describeStreakLoss(name: string, fromDayCount: number, toDayCount: number): Change[] {
  if (fromDayCount === toDayCount) return [];
  const text = `Your ${name} streak drops from ${formatCount(fromDayCount, "day")} to ${toDayCount}`;
  return [{ icon: "fire", text }];
}

/** Names each thing that the deletion of one session takes away. */
export function describeLoss(loss: HistoryDifference): Change[] {
  if (loss.focusedSec === 0) {
    return [{ icon: "check", text: "Your miles, totals and streak stay the same" }];
  }
  const { larger, smaller } = loss.streaks;
  const amounts = `${formatDistance(loss.distanceSec)} and ${formatDuration(loss.focusedSec)}`;
  return [
    { icon: "shoe-print", text: `Your totals lose ${amounts}` },
    ...loss.movedTrails.map(({ trail, distanceSec }): Change => ({
      icon: "map-marker-path",
      text: `${trail.name} goes back to ${formatDistance(distanceSec.smaller)}`,
    })),
    ...loss.finishedTrails.map(({ name }): Change => ({
      icon: "flag-checkered",
      text: `A finish of ${name} is removed`,
    })),
    ...loss.milestones.map(({ thresholdMiles }): Change => ({
      icon: "medal-outline",
      text: `The ${thresholdMiles}-mile milestone locks again`,
    })),
    ...loss.stampedParkNames.map((parkName): Change => ({
      icon: "stamper",
      text: `Your ${parkName} stamp is removed`,
    })),
    ...describeStreakLoss("current", larger.currentDayCount, smaller.currentDayCount),
    ...describeStreakLoss("longest", larger.longestDayCount, smaller.longestDayCount),
  ];
}
