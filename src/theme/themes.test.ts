import { hex as getContrastRatio } from "wcag-contrast";
import { darkTheme, lightTheme } from "./themes";

const AA_TEXT_RATIO = 4.5;
const TEXT_ROLES = ["text", "textSecondary", "accentText", "reward", "danger"];
const BACKGROUND_ROLES = ["background", "surface", "surfaceRaised"];
const ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap(textRole =>
    BACKGROUND_ROLES.map(backgroundRole => [textRole, backgroundRole]),
  ),
  ["text", "surfaceSelected"],
  ["onAccent", "accent"],
  ["onDanger", "danger"],
  ["onRewardFill", "rewardFill"],
];

describe.each([
  ["dark", darkTheme],
  ["light", lightTheme],
])("%s theme", (_name, { colors }) => {
  it.each(ROLE_PAIRS)("has AA contrast for %s on %s", (textRole, backgroundRole) => {
    expect(getContrastRatio(colors[textRole], colors[backgroundRole])).toBeGreaterThanOrEqual(
      AA_TEXT_RATIO,
    );
  });
});
