import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { UnsavedChangesLayout } from "../components/Recovery/UnsavedChangesLayout";
import { ServicesContext } from "../hooks/useServices";
import { RootNavigator } from "../navigation/RootNavigator";
import { RenderErrorScreen } from "../screens/RenderErrorScreen";
import { SlowLaunchScreen } from "../screens/SlowLaunchScreen";
import { StorageRecoveryScreen } from "../screens/StorageRecoveryScreen";
import type { AppServices } from "../services/AppServices";
import { darkTheme } from "../theme/themes";
import { AppearanceProvider } from "./AppearanceProvider";
import { ClockTickProvider } from "./ClockTickProvider";
import { ErrorBoundary } from "./ErrorBoundary";
import { ThemeProvider } from "./ThemeProvider";
import { useOpenStore } from "./useOpenStore";

/** The whole app. Entry points differ only in the `services` that they pass. */
export function AppRoot({ services }: { services: AppServices }) {
  const { launch, isRetrying, retryLaunch } = useOpenStore(services);
  const hasContent = launch.status !== "opening";

  useEffect(() => {
    if (hasContent) void services.system.hideLaunchScreen();
  }, [hasContent, services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          {hasContent && launch.status !== "ready" && (
            <ThemeProvider appearance="system">
              {launch.status === "slow" && <SlowLaunchScreen />}
              {launch.status === "failed" && <RenderErrorScreen onRetry={retryLaunch} />}
              {launch.status === "unreadable" && (
                <StorageRecoveryScreen
                  failures={launch.failures}
                  isRetrying={isRetrying}
                  onRetry={retryLaunch}
                />
              )}
            </ThemeProvider>
          )}
          {launch.status === "ready" && (
            <Provider store={launch.store}>
              <AppearanceProvider>
                <UnsavedChangesLayout>
                  <ErrorBoundary>
                    <ClockTickProvider>
                      <RootNavigator />
                    </ClockTickProvider>
                  </ErrorBoundary>
                </UnsavedChangesLayout>
              </AppearanceProvider>
            </Provider>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: darkTheme.colors.background },
});
