import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LargeTitle } from "../components/Common/LargeTitle";
import { SegmentedControl } from "../components/Common/SegmentedControl";
import { JourneyHistory } from "../components/Journey/JourneyHistory";
import { JourneyOverview } from "../components/Journey/JourneyOverview";
import { JourneyTrails } from "../components/Journey/JourneyTrails";
import { formatDateInYear } from "../helpers/formatDate";
import { useAppSelector } from "../hooks/useAppStore";
import { useTodayDate } from "../hooks/useTodayDate";
import { selectFirstDate } from "../store/journey/journeySelectors";
import { spacing } from "../theme/tokens";

const SECTIONS = [
  { value: "overview", label: "Overview" },
  { value: "trails", label: "Trails" },
  { value: "history", label: "History" },
] as const;

export function JourneyScreen() {
  const insets = useSafeAreaInsets();
  const todayDate = useTodayDate();
  const firstDate = useAppSelector(selectFirstDate);
  const [section, setSection] = useState<(typeof SECTIONS)[number]["value"]>("overview");
  const overline = firstDate
    ? `Since ${formatDateInYear(firstDate, todayDate, "MMMM d")}`
    : "At the trailhead";
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <LargeTitle overline={overline} title="Journey" />
        <SegmentedControl
          label="Section"
          options={SECTIONS}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === "overview" && <JourneyOverview todayDate={todayDate} />}
      {section === "trails" && <JourneyTrails todayDate={todayDate} />}
      {section === "history" && <JourneyHistory todayDate={todayDate} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
