import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  addMonths,
  getActiveRanges,
  getMonth,
  getMonthWeeks,
  getWeekDates,
  type CalendarDay,
} from "../../domain/journey/calendarLayout";
import { formatDate } from "../../helpers/formatDate";
import { formatCount } from "../../helpers/formatQuantity";
import { spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { IconButton } from "../Common/IconButton";
import { CalendarCell } from "./CalendarCell";

interface Props {
  activeDates: { has(date: string): boolean };
  /** The calendar goes back as far as the month of this date. */
  firstDate: string;
  todayDate: string;
}

/** "Hiked on 4 days: 2 to 4, 9" */
function describeActiveDays(days: (CalendarDay | null)[]): string {
  const activeCount = days.filter(day => day?.isActive).length;
  if (activeCount === 0) return "No hikes";
  const ranges = getActiveRanges(days).map(({ first, last }) =>
    first === last ? first : `${first} to ${last}`,
  );
  return `Hiked on ${formatCount(activeCount, "day")}: ${ranges.join(", ")}`;
}

export function MonthCalendar({ activeDates, firstDate, todayDate }: Props) {
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(getMonth(todayDate), monthOffset);
  const monthName = formatDate(month, "MMMM yyyy");
  const weeks = getMonthWeeks(month, activeDates);
  return (
    <View>
      <View style={styles.header}>
        <AppText variant="bodyStrong" role="heading" style={styles.fill}>
          {monthName}
        </AppText>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          disabled={month <= getMonth(firstDate)}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View
        accessible
        role="img"
        aria-label={`${monthName}. ${describeActiveDays(weeks.flat())}`}
        style={styles.grid}>
        <View style={styles.week}>
          {getWeekDates(todayDate).map(date => (
            <AppText
              key={date}
              variant="footnote"
              color="textSecondary"
              align="center"
              style={styles.fill}>
              {formatDate(date, "EEEEE")}
            </AppText>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, dayIndex) => (
              <View key={dayIndex} style={styles.fill}>
                {day && <CalendarCell day={day} todayDate={todayDate} />}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: -spacing.sm,
    marginRight: -spacing.sm,
  },
  grid: { gap: spacing.xs },
  week: { flexDirection: "row" },
  fill: { flex: 1 },
});
