import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { addDays } from "../../domain/journey/calendarLayout";
import { formatDateInYear } from "../../helpers/formatDate";
import { formatDuration } from "../../helpers/formatTime";
import { spacing } from "../../theme/tokens";
import { CardTitle } from "./CardTitle";

interface Props {
  date: string;
  todayDate: string;
  /** The total of the day's completed sessions. */
  focusedSec: number;
}

function formatDay(date: string, todayDate: string): string {
  if (date === todayDate) return "Today";
  if (date === addDays(todayDate, -1)) return "Yesterday";
  return formatDateInYear(date, todayDate, "EEEE, MMM d");
}

export const DayHeading = memo(function DayHeading({ date, todayDate, focusedSec }: Props) {
  return (
    <View style={styles.heading}>
      <CardTitle title={formatDay(date, todayDate)} detail={formatDuration(focusedSec)} />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
