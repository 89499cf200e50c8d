import type { ReactNode } from "react";
import { StatusBar, useColorScheme } from "react-native";
import type { Settings } from "../store/settings/settingsSlice";
import { ThemeContext } from "../theme/ThemeContext";
import { darkTheme, lightTheme } from "../theme/themes";

interface Props {
  appearance: Settings["appearance"];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props) {
  const systemScheme = useColorScheme();
  const isLight = (appearance === "system" ? systemScheme : appearance) === "light";
  return (
    <ThemeContext value={isLight ? lightTheme : darkTheme}>
      <StatusBar barStyle={isLight ? "dark-content" : "light-content"} />
      {children}
    </ThemeContext>
  );
}
