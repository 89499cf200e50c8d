import { StyleSheet, View } from "react-native";
import type { ColorRole, Theme } from "../../theme/themes";
import { radius, size, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const LABEL_COLORS = {
  plain: "text",
  selected: "onAccent",
  scene: "onScene",
} satisfies Record<string, ColorRole>;

interface Props {
  label: string;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
}

/** A pill that states a fact. `Chip` is the one that can be pressed. */
export function Tag({ label, icon, variant = "plain" }: Props) {
  const styles = useStyles(createStyles);
  const color = LABEL_COLORS[variant];
  return (
    <View style={[styles.tag, styles[variant]]}>
      {icon && <Icon name={icon} size={size.iconSm} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tag: {
      maxWidth: "100%",
      flexShrink: 1,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radius.lg,
    },
    plain: { backgroundColor: colors.surfaceRaised },
    selected: { backgroundColor: colors.accent },
    scene: { backgroundColor: colors.sceneControl },
    label: { flexShrink: 1 },
  });
