import { StyleSheet, View } from "react-native";
import type { CalendarDay } from "../../domain/journey/calendarLayout";
import type { Theme } from "../../theme/themes";
import { radius, size, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { AppText } from "../Common/AppText";

const CELL_HEIGHT = 38;
const RING_WIDTH = 2;

/** A day of the month. The fill of an active day extends to each neighbor that is also active. */
export function CalendarCell({ day, todayDate }: { day: CalendarDay; todayDate: string }) {
  const styles = useStyles(createStyles);
  const inactiveColor = day.date > todayDate ? "textSecondary" : "text";
  return (
    <View style={styles.cell}>
      {day.joinsPrevious && <View style={[styles.joint, styles.previousJoint]} />}
      {day.joinsNext && <View style={[styles.joint, styles.nextJoint]} />}
      {day.isActive && <View style={styles.disc} />}
      {day.date === todayDate && <View style={[styles.ring, day.isActive && styles.activeRing]} />}
      <AppText
        variant={day.isActive ? "labelStrong" : "caption"}
        color={day.isActive ? "onAccent" : inactiveColor}>
        {day.dayOfMonth}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cell: { height: CELL_HEIGHT, alignItems: "center", justifyContent: "center" },
    disc: {
      position: "absolute",
      width: CELL_HEIGHT,
      height: CELL_HEIGHT,
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
    joint: { position: "absolute", height: CELL_HEIGHT, backgroundColor: colors.accent },
    // The overlap prevents a seam between cells of fractional width.
    previousJoint: { left: -size.border, right: "50%" },
    nextJoint: { left: "50%", right: -size.border },
    ring: {
      position: "absolute",
      width: CELL_HEIGHT - spacing.xs,
      height: CELL_HEIGHT - spacing.xs,
      borderRadius: radius.full,
      borderWidth: RING_WIDTH,
      borderColor: colors.accentText,
    },
    activeRing: { borderColor: colors.onAccent },
  });
