import { useWindowDimensions } from "react-native";
import { spacing } from "../theme/tokens";

/** Lays cards out in two columns, or in one if `minCardWidth` times the font scale does not fit. */
export function useGridLayout(minCardWidth: number): { columnCount: number; cardWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - 2 * spacing.lg;
  const halfWidth = Math.floor((contentWidth - spacing.md) / 2);
  return halfWidth >= minCardWidth * fontScale
    ? { columnCount: 2, cardWidth: halfWidth }
    : { columnCount: 1, cardWidth: contentWidth };
}
