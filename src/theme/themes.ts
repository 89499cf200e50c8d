/** Colors that are drawn over artwork, and so are the same in both themes. */
const artworkColors = {
  onScene: "#FFFFFF",
  sceneControl: "rgba(7, 12, 13, 0.55)",
  backdrop: "rgba(0, 0, 0, 0.6)",
  rewardFill: "#F2B84B",
  onRewardFill: "#2B1D02",
};

const darkColors = {
  ...artworkColors,
  background: "#070C0D",
  surface: "#121A1C",
  surfaceRaised: "#1B2629",
  surfaceSelected: "#314347",
  control: "#4A5C60",
  border: "#263437",
  text: "#F4F7F6",
  textSecondary: "#9FB0B1",
  accent: "#13B3AC",
  onAccent: "#04201F",
  accentText: "#2FD0C7",
  progress: "#3DF2D6",
  reward: "#F2B84B",
  danger: "#FF8A80",
  onDanger: "#2D0604",
};

export type ColorRole = keyof typeof darkColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorRole, string>;
}

export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    ...artworkColors,
    background: "#F5F2EA",
    surface: "#FFFFFF",
    surfaceRaised: "#EFEBE0",
    surfaceSelected: "#FFFFFF",
    control: "#BDB7A8",
    border: "#E0DACB",
    text: "#14201F",
    textSecondary: "#566563",
    accent: "#0A7570",
    onAccent: "#FFFFFF",
    accentText: "#0A7570",
    progress: "#0C8F88",
    reward: "#8A5C08",
    danger: "#B3261E",
    onDanger: "#FFFFFF",
  },
};
