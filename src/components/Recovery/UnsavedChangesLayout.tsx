import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { saveChanges } from "../../store/persistence/saveChanges";
import type { Theme } from "../../theme/themes";
import { useStyles } from "../../theme/useStyles";
import { Notice } from "../Common/Notice";
import { ScreenFooter } from "../Common/ScreenFooter";

/** Shows a notice below every screen for as long as a write has failed. */
export function UnsavedChangesLayout({ children }: { children: ReactNode }) {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const hasUnsavedChanges = useAppSelector(state => state.status.hasUnsavedChanges);
  return (
    <View style={styles.layout}>
      <SafeAreaInsetsContext value={hasUnsavedChanges ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {hasUnsavedChanges && (
        <ScreenFooter>
          <Notice
            icon="content-save-alert-outline"
            tone="error"
            message="Your latest changes aren't saved. Your iPhone may be out of space."
            action={{ label: "Save again", onPress: () => void dispatch(saveChanges()) }}
          />
        </ScreenFooter>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    layout: { flex: 1, backgroundColor: colors.background },
  });
