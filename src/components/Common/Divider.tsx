import { View } from "react-native";
import { useTheme } from "../../theme/ThemeContext";
import { size } from "../../theme/tokens";

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: size.border, backgroundColor: colors.border }} />;
}
