import { StyleSheet } from "react-native";
import type { StampEntry } from "../../domain/journey/stampCollection";
import { formatDate } from "../../helpers/formatDate";
import { spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { Touchable } from "../Common/Touchable";
import { ParkStamp } from "../Rewards/ParkStamp";

interface Props {
  entry: StampEntry;
  width: number;
  onPress: () => void;
}

const STAMP_SIZE = 96;

export function StampCell({ entry: { parkId, parkName, stampedDate }, width, onPress }: Props) {
  const date = stampedDate && formatDate(stampedDate);
  return (
    <Touchable
      aria-label={`${parkName}, ${date ? `stamped ${date}` : "not stamped yet"}`}
      onPress={onPress}
      style={[styles.cell, { width }]}>
      <ParkStamp parkId={parkId} isStamped={date !== null} size={STAMP_SIZE} />
      <AppText
        variant="labelStrong"
        color={date ? "text" : "textSecondary"}
        align="center"
        style={styles.name}>
        {parkName}
      </AppText>
      {date && (
        <AppText variant="footnote" color="reward" align="center">
          {date}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: "center", paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  name: { maxWidth: "100%", marginTop: spacing.sm },
});
