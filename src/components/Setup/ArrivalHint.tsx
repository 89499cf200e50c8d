import { StyleSheet, View } from "react-native";
import { getFinishingDurationMin } from "../../domain/session/setupRules";
import { formatDuration } from "../../helpers/formatTime";
import { size, spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { Button } from "../Common/Button";
import { Divider } from "../Common/Divider";
import { Icon } from "../Common/Icon";

interface Props {
  plannedMin: number;
  remainingDistanceSec: number;
  onSelectDuration: (plannedMin: number) => void;
}

/** Says that the trail ends within the session, and offers the duration that just finishes it. */
export function ArrivalHint({ plannedMin, remainingDistanceSec, onSelectDuration }: Props) {
  const finishingMin = getFinishingDurationMin(remainingDistanceSec);
  if (finishingMin === null || finishingMin > plannedMin) return null;
  const hasSpareTime = finishingMin < plannedMin;
  return (
    <>
      <Divider />
      <View style={styles.row}>
        <Icon name="flag-checkered" color="reward" size={size.iconSm} />
        <AppText variant="caption" color="textSecondary" style={styles.message}>
          {hasSpareTime
            ? `The trail ends after ${formatDuration(remainingDistanceSec)}. Miles stop there, and every minute still counts as focus.`
            : "This hike takes you to the end of the trail."}
        </AppText>
      </View>
      {hasSpareTime && (
        <Button
          variant="secondary"
          label={`Finish it in ${finishingMin} min`}
          onPress={() => onSelectDuration(finishingMin)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  message: { flex: 1 },
});
