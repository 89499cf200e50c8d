import type { HistoryDifference } from "../../domain/journey/compareHistories";
import { formatDate } from "../../helpers/formatDate";
import { formatCount } from "../../helpers/formatQuantity";
import { formatDuration } from "../../helpers/formatTime";
import { useLastDefined } from "../../hooks/useLastDefined";
import type { ImportPreview } from "../../store/backup/backupThunks";
import { ChangeList, type Change } from "../Common/ChangeList";
import { ConfirmSheet } from "../Common/ConfirmSheet";
import { formatDistance } from "../Common/formatDistance";

interface Props {
  /** Null closes the sheet. */
  preview: ImportPreview | null;
  onClose: () => void;
  onConfirm: (preview: ImportPreview) => void;
}

function describeAddition(addition: HistoryDifference): Change[] {
  const { sessionCount, distanceSec, focusedSec, movedTrails } = addition;
  const advancedCount = movedTrails.filter(
    ({ distanceSec: { smaller, larger } }) => larger > smaller,
  ).length;
  const finishCount = addition.finishedTrails.length;
  const milestoneCount = addition.milestones.length;
  const stampCount = addition.stampedParkNames.length;
  const changes: (Change | false)[] = [
    { icon: "hiking", text: formatCount(sessionCount, "new hike") },
    focusedSec > 0 && {
      icon: "shoe-print",
      text: `${formatDistance(distanceSec)} and ${formatDuration(focusedSec)} of focus`,
    },
    advancedCount > 0 && {
      icon: "map-marker-path",
      text: `Progress on ${formatCount(advancedCount, "trail")}`,
    },
    finishCount > 0 && {
      icon: "flag-checkered",
      text: formatCount(finishCount, "trail finish", "trail finishes"),
    },
    milestoneCount > 0 && { icon: "medal-outline", text: formatCount(milestoneCount, "milestone") },
    stampCount > 0 && { icon: "stamper", text: formatCount(stampCount, "park stamp") },
    ...movedTrails
      .filter(({ distanceSec: { smaller, larger } }) => larger < smaller)
      .map(({ trail, distanceSec: { larger } }): Change => ({
        icon: "restart",
        text: `A new pass of ${trail.name}, at ${formatDistance(larger)}`,
      })),
  ];
  return changes.filter(change => change !== false);
}

/** Shows what a backup will add, before anything changes. */
export function ImportSheet({ preview, onClose, onConfirm }: Props) {
  const shownPreview = useLastDefined(preview);
  if (!shownPreview) return null;
  return (
    <ConfirmSheet
      isOpen={preview !== null}
      title="Add to your journey?"
      message={`Nothing is replaced. The backup from ${formatDate(shownPreview.exportedAt)} adds:`}
      confirmLabel="Import"
      onClose={onClose}
      onConfirm={() => onConfirm(shownPreview)}>
      <ChangeList changes={describeAddition(shownPreview.addition)} />
    </ConfirmSheet>
  );
}
