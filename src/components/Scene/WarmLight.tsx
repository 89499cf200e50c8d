import { StyleSheet, View } from "react-native";

interface Props {
  /** From 0 (no effect) to 1. */
  warmth: number;
  /** Where the glow begins. Keep it below any text, whose contrast it would lower. */
  top: number;
}

/** An evening glow over a scene. Changing its opacity spares the scene a redraw. */
export function WarmLight({ warmth, top }: Props) {
  return <View testID="warm-light" style={[styles.glow, { top, opacity: warmth }]} />;
}

const styles = StyleSheet.create({
  glow: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    backgroundImage:
      "linear-gradient(rgba(255, 120, 60, 0) 0%, rgba(255, 138, 50, 0.34) 38%, rgba(255, 110, 50, 0.2) 72%, rgba(255, 110, 50, 0) 92%)",
  },
});
