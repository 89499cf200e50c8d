import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import { useTheme } from "../../theme/ThemeContext";
import type { ColorRole } from "../../theme/themes";
import { size as sizes } from "../../theme/tokens";

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, color = "text", size = sizes.iconMd }: Props) {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
