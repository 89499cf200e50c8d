import { Text, type TextProps } from "react-native";
import { useTheme } from "../../theme/ThemeContext";
import type { ColorRole } from "../../theme/themes";
import { getMaxFontScale, typography, type TextVariant } from "../../theme/tokens";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: "left" | "center" | "right";
}

export function AppText({ variant = "body", color = "text", align, style, ...textProps }: Props) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
