import { useMemo } from "react";
import { useTheme } from "./ThemeContext";
import type { Theme } from "./themes";

/** Returns the result of `createStyles`, memoized per theme. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
