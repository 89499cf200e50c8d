import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { Theme } from "../../theme/themes";
import { radius, size, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { AppText } from "../Common/AppText";
import { Icon } from "../Common/Icon";
import { Touchable } from "../Common/Touchable";

interface Props {
  name: string;
  description: string;
  isSelected: boolean;
  onSelect: () => void;
  /** The artwork or icon that comes before the name. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card that is one radio button of the Sound picker. */
export function SoundChoice({ name, description, isSelected, onSelect, children, style }: Props) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onSelect}
      style={[styles.card, style]}>
      {children}
      <View style={styles.texts}>
        <AppText variant="titleSmall">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      <View style={[styles.outline, isSelected && styles.selectedOutline]} />
      {isSelected && (
        <View style={styles.checkmark}>
          <Icon name="check-bold" color="onAccent" size={size.iconSm} />
        </View>
      )}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      overflow: "hidden",
      borderRadius: radius.lg,
      backgroundColor: colors.surface,
    },
    texts: { flexShrink: 1, padding: spacing.md },
    // Drawn over the content, so that a thicker border moves nothing.
    outline: {
      position: "absolute",
      inset: 0,
      borderRadius: radius.lg,
      borderWidth: size.border,
      borderColor: colors.border,
    },
    selectedOutline: { borderWidth: 2 * size.border, borderColor: colors.accent },
    checkmark: {
      position: "absolute",
      top: spacing.md,
      right: spacing.md,
      padding: spacing.xs,
      borderRadius: radius.full,
      backgroundColor: colors.accent,
    },
  });
