import type { Page } from "@playwright/test";
import { getMaxFontScale, typography } from "../../src/theme/tokens";

/** Safe-area insets by screen size: iPhone SE, iPhone 16 and iPhone 16 Pro Max. */
const INSETS_BY_SIZE: Record<string, { top: number; bottom: number }> = {
  "375x667": { top: 20, bottom: 0 },
  "393x852": { top: 59, bottom: 34 },
  "440x956": { top: 62, bottom: 34 },
};

export async function emulateScreenSize(page: Page, size: string): Promise<void> {
  const insets = INSETS_BY_SIZE[size];
  if (!insets) {
    throw new Error(`--size must be one of ${Object.keys(INSETS_BY_SIZE)}, received "${size}"`);
  }
  const [width = 0, height = 0] = size.split("x").map(Number);
  await page.setViewportSize({ width, height });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

/** Enlarges the app's text as Dynamic Type does, which react-native-web does not implement. */
export async function emulateTextScale(page: Page, textScale: number): Promise<void> {
  const rules = Object.values(typography).map(({ fontSize, lineHeight }) => {
    const scale = Math.min(textScale, getMaxFontScale(fontSize));
    const selector = `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"]`;
    return `${selector} { font-size: ${fontSize * scale}px !important; line-height: ${lineHeight * scale}px !important; }`;
  });
  const inputScale = Math.min(textScale, getMaxFontScale(typography.body.fontSize));
  rules.push(`input { font-size: ${typography.body.fontSize * inputScale}px !important; }`);
  await page.evaluate(fontScale => window.setFontScale(fontScale), textScale);
  await page.addStyleTag({ content: rules.join("\n") });
}
