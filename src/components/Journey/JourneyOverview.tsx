import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { ScrollView, StyleSheet, type ScrollViewInstance } from "react-native";
import { formatInteger } from "../../helpers/formatQuantity";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectHistorySummary } from "../../store/history/historySelectors";
import { spacing } from "../../theme/tokens";
import { Card } from "../Common/Card";
import { Divider } from "../Common/Divider";
import { formatSecAsMiles } from "../Common/formatDistance";
import { Metric, MetricRow } from "../Common/Metric";
import { JourneyEmptyState } from "./JourneyEmptyState";
import { MilestonesCard } from "./MilestonesCard";
import { StampsCard } from "./StampsCard";
import { StreakCard } from "./StreakCard";
import { WeekChart } from "./WeekChart";

export function JourneyOverview({ todayDate }: { todayDate: string }) {
  const scrollRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollRef);
  const { completedCount, distanceSec, focusedSec, focusedSecByDate } =
    useAppSelector(selectHistorySummary);
  return (
    <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <Card>
        <MetricRow>
          <Metric value={formatSecAsMiles(distanceSec)} unit="mi" label="Lifetime" />
          <Metric value={formatInteger(focusedSec / 60)} unit="min" label="Focused" />
          <Metric value={formatInteger(completedCount)} label="Hikes" />
        </MetricRow>
        <Divider />
        {completedCount > 0 ? (
          <WeekChart focusedSecByDate={focusedSecByDate} todayDate={todayDate} />
        ) : (
          <JourneyEmptyState
            illustration="no-history"
            title="Your first mile is ahead"
            message="Complete a hike, and your week and your streak appear here."
          />
        )}
      </Card>
      <MilestonesCard lifetimeDistanceSec={distanceSec} />
      <StampsCard />
      {completedCount > 0 && <StreakCard todayDate={todayDate} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
