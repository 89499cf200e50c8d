import { StyleSheet, View } from "react-native";
import type { Theme } from "../../theme/themes";
import { radius, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export interface Change {
  icon: IconName;
  text: string;
}

/** Lists the consequences of a confirmation. */
export function ChangeList({ changes }: { changes: Change[] }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.list}>
      {changes.map(({ icon, text }) => (
        <View key={text} style={styles.row}>
          <Icon name={icon} color="accentText" />
          <AppText variant="label" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    list: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radius.md,
      backgroundColor: colors.surfaceRaised,
    },
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    text: { flex: 1 },
  });
