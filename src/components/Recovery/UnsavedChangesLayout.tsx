import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppSelector } from "../../hooks/useAppStore";
import type { Theme } from "../../theme/themes";
import { useStyles } from "../../theme/useStyles";
import { ScreenFooter } from "../Common/ScreenFooter";
import { UnsavedChangesNotice } from "./UnsavedChangesNotice";

/** Shows a notice below every screen for as long as a write has failed. */
export function UnsavedChangesLayout({ children }: { children: ReactNode }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasUnsavedChanges = useAppSelector(state => state.status.hasUnsavedChanges);
  return (
    <View style={styles.layout}>
      <SafeAreaInsetsContext value={hasUnsavedChanges ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {hasUnsavedChanges && (
        <ScreenFooter>
          <UnsavedChangesNotice />
        </ScreenFooter>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    layout: { flex: 1, backgroundColor: colors.background },
  });
