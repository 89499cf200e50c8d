import { StyleSheet, View } from "react-native";
import type { ColorRole } from "../../theme/themes";
import { size, spacing } from "../../theme/tokens";
import { AppText } from "../Common/AppText";
import { Icon, type IconName } from "../Common/Icon";

interface Props {
  icon: IconName;
  color: ColorRole;
  text: string;
}

export function IconCaption({ icon, color, text }: Props) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} size={size.iconSm} />
      <AppText variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
