import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { opacity } from "../../theme/tokens";

interface Props extends Omit<PressableProps, "style"> {
  "aria-label": string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled button that dims when pressed or disabled. */
export function Touchable({ style, disabled, ...pressableProps }: Props) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: opacity.pressed },
        disabled && { opacity: opacity.disabled },
      ]}
      {...pressableProps}
    />
  );
}
