import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { Card } from "../Common/Card";
import { Icon, type IconName } from "../Common/Icon";

interface Props {
  icon: IconName;
  title: string;
  text: string;
}

export function TextCard({ icon, title, text }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name={icon} color="accentText" />
        <AppText variant="titleSmall" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
