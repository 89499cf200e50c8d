import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { ColorRole, Theme } from "../../theme/themes";
import { radius, size, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";

const ICON_COLORS = {
  info: "accentText",
  warning: "reward",
  error: "danger",
} satisfies Record<string, ColorRole>;

interface Props {
  icon: IconName;
  message: string;
  tone?: keyof typeof ICON_COLORS;
  action?: { label: string; onPress: () => void };
}

/** An inline message about something that just happened, with an optional action. */
export function Notice({ icon, message, tone = "info", action }: Props) {
  const styles = useStyles(createStyles);
  useAnnouncement(message);
  return (
    <View style={styles.notice}>
      <Icon name={icon} color={ICON_COLORS[tone]} />
      <View style={styles.content}>
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
        {action && <Button variant="link" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const MIN_MESSAGE_WIDTH = 150;

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    notice: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.md,
      borderWidth: size.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: {
      flex: 1,
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      columnGap: spacing.md,
    },
    message: { flexGrow: 1, flexBasis: MIN_MESSAGE_WIDTH, paddingVertical: spacing.md },
    action: { maxWidth: "100%" },
  });
