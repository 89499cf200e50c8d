import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { size, spacing } from "../../theme/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" color="danger" size={size.iconSm} />
      <AppText variant="label" color="danger" role="alert" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  message: { flex: 1 },
});
