import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "../../theme/ThemeContext";
import type { ColorRole, Theme } from "../../theme/themes";
import { radius, size, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "onAccent",
  secondary: "text",
  danger: "onDanger",
  link: "accentText",
} satisfies Record<string, ColorRole>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: Props) {
  const { label, onPress, variant = "primary", icon, isLoading = false, disabled, style } = props;
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[variant], style]}>
      {isLoading && <ActivityIndicator color={colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} color={labelColor} />}
      <AppText
        variant={variant === "link" ? "bodyStrong" : "headline"}
        color={labelColor}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: size.button,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radius.md,
    },
    primary: { backgroundColor: colors.accent },
    secondary: {
      backgroundColor: colors.surfaceRaised,
      borderWidth: size.border,
      borderColor: colors.border,
    },
    danger: { backgroundColor: colors.danger },
    link: {
      minHeight: size.touchTarget,
      minWidth: size.touchTarget,
      paddingHorizontal: 0,
      paddingVertical: 0,
    },
    label: { flexShrink: 1 },
  });
