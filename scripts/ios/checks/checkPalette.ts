import { darkTheme } from "../../../src/theme/themes";
import { compareValues } from "../problems";
import type { IosProject } from "../readIosProject";

const PALETTE_PATH = "Shared/Palette.swift";

/** Checks that the extensions' colors equal the dark theme's colors of the same name. */
export function checkPalette(project: IosProject): string[] {
  const themeColors: Record<string, string> = darkTheme.colors;
  const colors = [...project.readText(PALETTE_PATH).matchAll(/let (\w+) = createColor\(0x(\w+)/g)];
  if (colors.length === 0) return [`${PALETTE_PATH} declares no color with createColor`];
  return colors.flatMap(([, role = "", rgb]) =>
    compareValues(`${role} in ${PALETTE_PATH}`, `#${rgb}`, themeColors[role]),
  );
}
