import { StyleSheet } from "react-native";
import type { Theme } from "../../theme/themes";
import { radius, size } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `scene` is for a button that lies over artwork. */
  variant?: "plain" | "raised" | "scene";
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = "plain", disabled }: Props) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant]]}>
      <Icon name={icon} size={size.iconLg} color={variant === "scene" ? "onScene" : "text"} />
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      width: size.touchTarget,
      height: size.touchTarget,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radius.full,
    },
    plain: {},
    raised: { backgroundColor: colors.surfaceRaised },
    scene: { backgroundColor: colors.sceneControl },
  });
