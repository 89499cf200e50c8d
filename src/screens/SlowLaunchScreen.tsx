import { ActivityIndicator, StyleSheet } from "react-native";
import { EmptyState } from "../components/Common/EmptyState";
import { LoadingView } from "../components/Common/LoadingView";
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
        message="This is taking longer than usual. If nothing happens, close the app and open it again. You won’t lose anything.">
        <LoadingView label="Loading" style={styles.spinner}>
          <ActivityIndicator color={colors.accentText} />
        </LoadingView>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: spacing.md },
});
