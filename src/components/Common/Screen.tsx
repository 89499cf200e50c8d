import type { ReactNode, RefObject } from "react";
import { KeyboardAvoidingView, StyleSheet, type ScrollViewInstance } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Theme } from "../../theme/themes";
import { spacing } from "../../theme/tokens";
import { useStyles } from "../../theme/useStyles";
import { FormScrollView } from "./FormScrollView";
import { ScreenFooter } from "./ScreenFooter";

interface Props {
  /** Stays above the scrolling content: a `ScreenHeader`. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollViewInstance | null>;
  children: ReactNode;
}

/** A scrolling page within the safe area. */
export function Screen({ header, footer, scrollRef, children }: Props) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the footer's inset is not needed above it.
      keyboardVerticalOffset={spacing.md - Math.max(insets.bottom, spacing.md)}
      style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <FormScrollView
        ref={scrollRef}
        keyboardDismissMode="interactive"

        contentContainerStyle={[
          styles.content,
          { paddingBottom: footer ? spacing.sm : insets.bottom + spacing.lg },
        ]}>
        {children}
      </FormScrollView>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  });
