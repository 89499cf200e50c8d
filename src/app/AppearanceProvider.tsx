import { useMemo, type ReactNode } from "react";
import { StatusBar, useColorScheme } from "react-native";
import { useAppSelector } from "../hooks/useAppStore";
import { selectIsAppActive, selectIsMotionReduced } from "../store/device/deviceSelectors";
import type { Settings } from "../store/settings/settingsSlice";
import { MotionContext } from "../theme/MotionContext";
import { ThemeContext } from "../theme/ThemeContext";
import { darkTheme, lightTheme } from "../theme/themes";

interface ThemeProviderProps {
  appearance: Settings["appearance"];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isLight = (appearance === "system" ? systemScheme : appearance) === "light";
  return (
    <ThemeContext value={isLight ? lightTheme : darkTheme}>
      <StatusBar barStyle={isLight ? "dark-content" : "light-content"} />
      {children}
    </ThemeContext>
  );
}

/** Provides the theme and the motion preference from the user's settings. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const appearance = useAppSelector(state => state.settings.appearance);
  const isReduced = useAppSelector(selectIsMotionReduced);
  const isAppActive = useAppSelector(selectIsAppActive);
  const motion = useMemo(
    () => ({ isReduced, canLoop: isAppActive && !isReduced }),
    [isReduced, isAppActive],
  );
  return (
    <ThemeProvider appearance={appearance}>
      <MotionContext value={motion}>{children}</MotionContext>
    </ThemeProvider>
  );
}
