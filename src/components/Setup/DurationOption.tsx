import { StyleSheet } from "react-native";
import type { Theme } from "../../theme/themes";
import { radius, size, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { AppText } from "../Common/AppText";
import { Touchable } from "../Common/Touchable";

interface Props {
  text: string;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function DurationOption({ text, label, isSelected, onPress }: Props) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}>
      <AppText variant="bodyStrong" color={isSelected ? "onAccent" : "text"}>
        {text}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    option: {
      flexGrow: 1,
      minWidth: "30%",
      minHeight: size.touchTarget,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: spacing.md,
      borderRadius: radius.full,
      backgroundColor: colors.surfaceRaised,
    },
    selected: { backgroundColor: colors.accent },
  });
