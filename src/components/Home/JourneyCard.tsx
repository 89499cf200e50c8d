import { StyleSheet, View } from "react-native";
import { formatCount, formatInteger } from "../../helpers/formatQuantity";
import { useAppSelector } from "../../hooks/useAppStore";
import { useRootNavigation } from "../../hooks/useRootNavigation";
import { useTodayDate } from "../../hooks/useTodayDate";
import { selectHistorySummary, selectStreaks } from "../../store/history/historySelectors";
import { spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { formatSecAsMiles } from "../Common/formatDistance";
import { Icon } from "../Common/Icon";
import { DayCountMetric, Metric, MetricRow } from "../Common/Metric";
import { Touchable } from "../Common/Touchable";

export function JourneyCard() {
  const navigation = useRootNavigation();
  const todayDate = useTodayDate();
  const summary = useAppSelector(selectHistorySummary);
  const streakDayCount = useAppSelector(state => selectStreaks(state, todayDate).currentDayCount);
  const todayMin = (summary.focusedSecByDate.get(todayDate) ?? 0) / 60;
  const lifetimeMiles = formatSecAsMiles(summary.distanceSec);
  return (
    <Touchable
      aria-label={
        `Journey: ${formatCount(todayMin, "minute")} today, ` +
        `a streak of ${formatCount(streakDayCount, "day")}, ${lifetimeMiles} lifetime miles`
      }
      onPress={() => navigation.navigate("Tabs", { screen: "Journey" })}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText variant="overline" color="accentText">
            Journey
          </AppText>
          <Icon name="chevron-right" color="textSecondary" />
        </View>
        <MetricRow>
          <Metric value={formatInteger(todayMin)} unit="min" label="Today" />
          <DayCountMetric dayCount={streakDayCount} label="Streak" />
          <Metric value={lifetimeMiles} unit="mi" label="Lifetime" />
        </MetricRow>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.md },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
