import { StyleSheet } from "react-native";
import { size } from "../../theme/tokens";
import type { IconName } from "./Icon";
import { Tag } from "./Tag";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the chip one of a set of exclusive choices. Omit it for a plain action. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: Props) {
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}>
      <Tag label={label} icon={icon} variant={isSelected ? "selected" : "plain"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
  },
});
