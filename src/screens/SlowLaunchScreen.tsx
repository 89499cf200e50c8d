import { ActivityIndicator, StyleSheet } from "react-native";
import { EmptyState } from "../components/Common/EmptyState";
import { Screen } from "../components/Common/Screen";
import { useTheme } from "../theme/ThemeContext";
import { spacing } from "../theme/tokens";

export function SlowLaunchScreen() {
  const { colors } = useTheme();
  return (
    <Screen>
      <EmptyState
        illustration="recovery"
        title="Opening your journey"
        message="This is taking longer than usual. If nothing happens, close the app and open it again. You won't lose anything.">
        <ActivityIndicator aria-label="Loading" color={colors.accentText} style={styles.spinner} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: spacing.md },
});
