import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useTheme } from "../../theme/ThemeContext";
import { spacing } from "../../theme/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Shows a spinner instead of the chevron. */
  isLoading?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function ListRow(props: Props) {
  const { title, subtitle, icon, leading, onPress, isLoading, isDestructive, disabled } = props;
  const { colors } = useTheme();
  const trailing = isLoading ? <ActivityIndicator color={colors.accentText} /> : props.trailing;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} color={isDestructive ? "danger" : undefined} />)}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={isDestructive ? "danger" : "text"}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" color="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      aria-busy={isLoading}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
