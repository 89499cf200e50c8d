import { StyleSheet, View, type ViewProps } from "react-native";
import type { Theme } from "../../theme/themes";
import { radius, size, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radius.lg,
      borderWidth: size.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
