import { StyleSheet, View } from "react-native";
import type { ColorRole, Theme } from "../../theme/themes";
import { radius, size } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { Icon, type IconName } from "./Icon";

export function IconTile({ icon, color = "accentText" }: { icon: IconName; color?: ColorRole }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.tile}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      width: size.touchTarget,
      height: size.touchTarget,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.sm,
      backgroundColor: colors.surfaceRaised,
    },
  });
