import { StyleSheet, View } from "react-native";
import { getLastWeekDates } from "../../domain/journey/calendarLayout";
import { formatDate } from "../../helpers/formatDate";
import { formatCount } from "../../helpers/formatQuantity";
import { formatDuration } from "../../helpers/formatTime";
import type { Theme } from "../../theme/themes";
import { radius, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { AppText } from "../Common/AppText";
import { CardTitle } from "./CardTitle";

interface Props {
  focusedSecByDate: Map<string, number>;
  todayDate: string;
}

const MAX_BAR_HEIGHT = 68;
const MIN_BAR_HEIGHT = 5;
/** The tallest bar stands for at least this long, so that one short hike does not fill the chart. */
const MIN_SCALE_SEC = 45 * 60;
const PAST_BAR_OPACITY = 0.55;

export function WeekChart({ focusedSecByDate, todayDate }: Props) {
  const styles = useStyles(createStyles);
  const days = getLastWeekDates(todayDate).map(date => ({
    date,
    focusedSec: focusedSecByDate.get(date) ?? 0,
  }));
  const totalSec = days.reduce((sum, day) => sum + day.focusedSec, 0);
  const scaleSec = Math.max(MIN_SCALE_SEC, ...days.map(day => day.focusedSec));
  const spokenDays = days.map(
    day => `${formatDate(day.date, "EEEE")} ${formatCount(day.focusedSec / 60, "minute")}`,
  );
  return (
    <>
      <CardTitle title="Last 7 days" detail={formatDuration(totalSec)} />
      <View
        accessible
        role="img"
        aria-label={`Focus in the last 7 days: ${spokenDays.join(", ")}`}
        style={styles.chart}>
        {days.map(({ date, focusedSec }) => {
          const isToday = date === todayDate;
          const color = isToday ? "accentText" : "textSecondary";
          const height = Math.max((MAX_BAR_HEIGHT * focusedSec) / scaleSec, MIN_BAR_HEIGHT);
          const activeStyle = isToday ? styles.todayBar : styles.pastBar;
          return (
            <View key={date} style={styles.column}>
              {focusedSec > 0 && (
                <AppText variant="footnote" color={color} align="center" numberOfLines={1}>
                  {Math.round(focusedSec / 60)}
                </AppText>
              )}
              <View style={[styles.bar, focusedSec > 0 && activeStyle, { height }]} />
              <AppText variant={isToday ? "labelStrong" : "caption"} color={color} align="center">
                {formatDate(date, "EEEEE")}
              </AppText>
            </View>
          );
        })}
      </View>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chart: {
      minHeight: MAX_BAR_HEIGHT,
      flexDirection: "row",
      alignItems: "flex-end",
      marginHorizontal: -spacing.xs,
    },
    column: { flex: 1, gap: spacing.xs },
    bar: {
      marginHorizontal: spacing.xs,
      borderRadius: radius.sm - spacing.xs,
      backgroundColor: colors.border,
    },
    todayBar: { backgroundColor: colors.progress },
    pastBar: { backgroundColor: colors.accent, opacity: PAST_BAR_OPACITY },
  });
