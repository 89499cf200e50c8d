import { formatInteger } from "../../helpers/formatQuantity";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectHistorySummary, selectStreaks } from "../../store/history/historySelectors";
import { selectFirstDate } from "../../store/journey/journeySelectors";
import { Card } from "../Common/Card";
import { Divider } from "../Common/Divider";
import { DayCountMetric, Metric, MetricRow } from "../Common/Metric";
import { MonthCalendar } from "./MonthCalendar";

export function StreakCard({ todayDate }: { todayDate: string }) {
  const { focusedSecByDate } = useAppSelector(selectHistorySummary);
  const streaks = useAppSelector(state => selectStreaks(state, todayDate));
  const firstDate = useAppSelector(selectFirstDate) ?? todayDate;
  const todayMin = (focusedSecByDate.get(todayDate) ?? 0) / 60;
  return (
    <Card>
      <MetricRow>
        <Metric value={formatInteger(todayMin)} unit="min" label="Today" />
        <DayCountMetric dayCount={streaks.currentDayCount} label="Current streak" />
        <DayCountMetric dayCount={streaks.longestDayCount} label="Longest streak" />
      </MetricRow>
      <Divider />
      <MonthCalendar activeDates={focusedSecByDate} firstDate={firstDate} todayDate={todayDate} />
    </Card>
  );
}
