import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { spacing } from "../../theme/tokens";
import { EmptyState } from "../Common/EmptyState";
import { IconButton } from "../Common/IconButton";
import { Screen } from "../Common/Screen";
import type { IllustrationName } from "../Illustration/Illustration";

interface Props {
  illustration: IllustrationName;
  title: string;
  message: string;
  isCloseDisabled?: boolean;
  onClose: () => void;
  /** The actions. */
  children: ReactNode;
}

/** The paywall when it has nothing to sell. */
export function PaywallStatus({ isCloseDisabled, onClose, children, ...content }: Props) {
  useAnnouncement(content.title);
  return (
    <Screen
      header={
        <View style={styles.header}>
          <IconButton
            variant="raised"
            icon="close"
            label="Close"
            disabled={isCloseDisabled}
            onPress={onClose}
          />
        </View>
      }
      footer={children}>
      <EmptyState {...content} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "flex-end", paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
