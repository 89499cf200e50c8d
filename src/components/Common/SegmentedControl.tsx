import { StyleSheet, View } from "react-native";
import type { Theme } from "../../theme/themes";
import { radius, size, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface Props<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: Props<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}>
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText variant="labelStrong" color={isSelected ? "text" : "textSecondary"}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      flexWrap: "wrap",
      borderRadius: radius.sm + SEGMENT_INSET,
      backgroundColor: colors.surfaceRaised,
    },
    target: { flexGrow: 1, minWidth: "30%", minHeight: size.touchTarget, padding: SEGMENT_INSET },
    segment: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      padding: spacing.xs,
      borderRadius: radius.sm,
    },
    selectedSegment: { backgroundColor: colors.surfaceSelected },
  });
