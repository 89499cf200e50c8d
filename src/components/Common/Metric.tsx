import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatInteger } from "../../helpers/formatQuantity";
import { spacing } from "../../theme/tokens";
import { AppText } from "./AppText";

interface Props {
  /** An element here is a live value, which updates without rendering the rest. */
  value: string | ReactElement;
  unit?: string;
  label: string;
}

/** A figure with its unit above a label. VoiceOver reads it as "Focused, 25 min". */
export function Metric({ value, unit, label }: Props) {
  // With no label, VoiceOver reads the texts inside, which keeps a live value current.
  const spokenLabel =
    typeof value === "string" ? `${label}, ${value} ${unit ?? ""}`.trim() : undefined;
  return (
    <View accessible aria-label={spokenLabel} style={styles.metric}>
      <AppText variant="figure" style={typeof value !== "string" && styles.liveFigure}>
        {value}
        {unit !== undefined && (
          <AppText variant="label" color="textSecondary">{` ${unit}`}</AppText>
        )}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export function DayCountMetric({ dayCount, label }: { dayCount: number; label: string }) {
  const unit = dayCount === 1 ? "day" : "days";
  return <Metric value={formatInteger(dayCount)} unit={unit} label={label} />;
}

export function MetricRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.sm },
  metric: { flexGrow: 1, minWidth: "20%" },
  // Digits of equal width keep the row still while a live value changes.
  liveFigure: { fontVariant: ["tabular-nums"] },
});
