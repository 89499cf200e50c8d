import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/tokens";
import { Illustration, type IllustrationName } from "../Illustration/Illustration";
import { AppText } from "./AppText";
import { Button } from "./Button";

interface Props {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  children?: ReactNode;
}

/** An empty or failed state: an illustration, what happened, and one action. */
export function EmptyState({ illustration, title, message, action, children }: Props) {
  return (
    <View style={styles.container}>
      <Illustration name={illustration} />
      <AppText variant="titleMedium" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xxl, maxWidth: "100%" },
});
