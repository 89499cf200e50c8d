import { useContext, useRef, useState, type ReactNode } from "react";
import { StyleSheet, TextInput, View, type HostInstance, type TextInputProps } from "react-native";
import { useTheme } from "../../theme/ThemeContext";
import type { Theme } from "../../theme/themes";
import { getMaxFontScale, radius, size, spacing, typography } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { FieldError } from "./FieldError";
import { FocusedFieldContext } from "./FormScrollView";
import { Icon, type IconName } from "./Icon";

interface Props extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  /** The accessibility label. The visible label is the heading above the field. */
  label: string;
  error?: string | null;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({ label, error, icon, trailing, ...inputProps }: Props) {
  const styles = useStyles(createStyles);
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef<HostInstance>(null);
  const setFocusedField = useContext(FocusedFieldContext);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    setFocusedField(hasFocus ? fieldRef.current : null);
  }

  return (
    <View style={styles.container}>
      <View
        ref={fieldRef}
        style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? "dark" : "light"}
          maxFontSizeMultiplier={getMaxFontScale(typography.body.fontSize)}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.sm },
    field: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.md,
      borderWidth: size.border,
      borderColor: colors.control,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: size.button,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.text,
    },
  });
