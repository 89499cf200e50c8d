import { StyleSheet, View } from "react-native";
import type { Theme } from "../../theme/themes";
import { radius, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";

/** Two bars in the position of a card's title and caption. */
export function SkeletonLines() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.lines}>
      <View style={[styles.line, styles.title]} />
      <View style={[styles.line, styles.caption]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    lines: { flexGrow: 1, gap: spacing.sm, justifyContent: "center" },
    line: { borderRadius: radius.full, backgroundColor: colors.surfaceRaised },
    title: { width: "70%", height: spacing.lg },
    caption: { width: "45%", height: spacing.md },
  });
