import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Returns a view's height, or `estimatedHeight` before its first layout, and its `onLayout`. */
export function useMeasuredHeight(
  estimatedHeight: number,
): [height: number, handleLayout: (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(estimatedHeight);
  return [height, event => setHeight(Math.round(event.nativeEvent.layout.height))];
}
