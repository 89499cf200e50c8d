import { useMemo, type ReactNode } from "react";
import { useAppSelector } from "../hooks/useAppStore";
import { selectIsAppActive, selectIsMotionReduced } from "../store/device/deviceSelectors";
import { MotionContext } from "../theme/MotionContext";
import { ThemeProvider } from "./ThemeProvider";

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
