import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/tokens";
import { Chip } from "../Common/Chip";

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Follows the chips in the same wrapping row. */
  children?: ReactNode;
}

export function ChipGroup<Value extends string>(props: Props<Value>) {
  const { label, options, selectedValue, onSelect, children } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
});
