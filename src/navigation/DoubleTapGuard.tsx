import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Blocks touches for a moment after it mounts. Pause appears at the position of Start, for example,
 * and would receive the second tap of a double tap.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </>
  );
}
