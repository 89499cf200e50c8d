import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Theme } from "../../theme/themes";
import { radius, size, spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { AppText } from "./AppText";
import { FormScrollView } from "./FormScrollView";

interface Props {
  isOpen: boolean;
  title: string;
  /** Called for a tap outside the sheet and for VoiceOver's escape gesture. */
  onClose: () => void;
  /** Called once the sheet is gone. iOS can present another sheet or screen only after that. */
  onClosed?: () => void;
  children: ReactNode;
}

export function Sheet({ isOpen, title, onClose, onClosed, children }: Props) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      visible={isOpen}
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onClosed}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top }]}>
        <Pressable
          accessible={false}
          aria-hidden
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { marginBottom: Math.max(insets.bottom, spacing.sm) }]}>
          <FormScrollView
            alwaysBounceVertical={false}

            contentContainerStyle={styles.content}>
            <AppText variant="titleMedium" role="heading">
              {title}
            </AppText>
            {children}
          </FormScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.backdrop },
    sheet: {
      flexShrink: 1,
      marginHorizontal: spacing.sm,
      overflow: "hidden",
      borderRadius: radius.lg,
      borderWidth: size.border,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.md, padding: spacing.xl },
  });
