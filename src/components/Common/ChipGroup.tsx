import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/tokens";
import { Chip } from "./Chip";

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Sits at the trailing edge of the row. */
  children?: ReactNode;
}

export function ChipGroup<Value extends string>(props: Props<Value>) {
  const { label, options, selectedValue, onSelect, children } = props;
  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === selectedValue}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  row: { flexDirection: "row", alignItems: "center", columnGap: spacing.sm },
});
