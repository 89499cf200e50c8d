import type { TextStyle } from "react-native";

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 12, md: 16, lg: 22, full: 999 } as const;

export const size = {
  border: 1,
  touchTarget: 44,
  button: 54,
  iconSm: 16,
  iconMd: 20,
  iconLg: 24,
  progressBar: 8,
} as const;

/** PostScript names of the files in `src/assets/fonts/`. */
export const fontFamily = {
  display: "Fraunces-SemiBold",
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semiBold: "Inter-SemiBold",
} as const;

export const typography = {
  countdown: {
    fontFamily: fontFamily.semiBold,
    fontSize: 80,
    lineHeight: 88,
    letterSpacing: -2,
    fontVariant: ["tabular-nums"],
  },
  figureLarge: { fontFamily: fontFamily.semiBold, fontSize: 40, lineHeight: 48 },
  figure: { fontFamily: fontFamily.semiBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  title: { fontFamily: fontFamily.display, fontSize: 32, lineHeight: 38 },
  titleMedium: { fontFamily: fontFamily.display, fontSize: 24, lineHeight: 30 },
  titleSmall: { fontFamily: fontFamily.display, fontSize: 18, lineHeight: 23 },
  headline: { fontFamily: fontFamily.semiBold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamily.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fontFamily.medium, fontSize: 13, lineHeight: 18 },
  labelStrong: { fontFamily: fontFamily.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamily.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamily.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Returns how far Dynamic Type may enlarge text of `fontSize`. As in iOS, large text grows less. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= typography.countdown.fontSize) return 1;
  return fontSize >= typography.figure.fontSize ? 1.4 : 2;
}

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const durationMs = { fade: 200, reward: 900 } as const;
