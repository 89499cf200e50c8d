import { Switch } from "react-native";
import { useTheme } from "../../theme/ThemeContext";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ icon, title, subtitle, value, onChange, disabled }: Props) {
  const { colors } = useTheme();
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          // Switch passes its props straight to the native view, which does not read `aria-label`.
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ true: colors.accent, false: colors.control }}
          ios_backgroundColor={colors.control}
        />
      }
    />
  );
}
