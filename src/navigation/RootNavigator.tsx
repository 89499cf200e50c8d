import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { StyleSheet } from "react-native";
import { isInProgress } from "../domain/session/timer";
import { useAppSelector } from "../hooks/useAppStore";
import { ActiveSessionScreen } from "../screens/ActiveSessionScreen";
import { CreditsScreen } from "../screens/CreditsScreen";
import { OnboardingScreen } from "../screens/OnboardingScreen";
import { ParksScreen } from "../screens/ParksScreen";
import { PaywallScreen } from "../screens/PaywallScreen";
import { PrivacyScreen } from "../screens/PrivacyScreen";
import { RecapScreen } from "../screens/RecapScreen";
import { SessionSetupScreen } from "../screens/SessionSetupScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { SoundPickerScreen } from "../screens/SoundPickerScreen";
import { StampsScreen } from "../screens/StampsScreen";
import { TrailsScreen } from "../screens/TrailsScreen";
import { selectActiveSession } from "../store/activeSession/activeSessionSelectors";
import type { RootState } from "../store/storeTypes";
import { useMotion } from "../theme/MotionContext";
import { useTheme } from "../theme/ThemeContext";
import type { Theme } from "../theme/themes";
import type { RootStackParamList } from "../types/navigation";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { TabNavigator } from "./TabNavigator";
import { getTransitions } from "./transitions";

const Stack = createStackNavigator<RootStackParamList>();

function selectPhase(state: RootState): "onboarding" | "browsing" | "session" | "recap" {
  const session = selectActiveSession(state);
  if (session) return isInProgress(session) ? "session" : "recap";
  return state.settings.onboarded ? "browsing" : "onboarding";
}

/** The state decides which screens exist, so a relaunch always opens the right one. */
export function RootNavigator() {
  const theme = useTheme();
  const phase = useAppSelector(selectPhase);
  const { push, modal, replace } = getTransitions(useMotion().isReduced);
  return (
    <NavigationContainer theme={createNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
        <Stack.Group
          screenOptions={replace}
          screenLayout={({ children }) => <DoubleTapGuard>{children}</DoubleTapGuard>}>
          {phase === "onboarding" && (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
          {phase === "browsing" && <Stack.Screen name="Tabs" component={TabNavigator} />}
          {phase === "session" && (
            <Stack.Screen name="ActiveSession" component={ActiveSessionScreen} />
          )}
          {phase === "recap" && <Stack.Screen name="Recap" component={RecapScreen} />}
        </Stack.Group>
        {/* A new navigationKey closes these screens when the phase changes. */}
        <Stack.Group navigationKey={phase} screenOptions={push}>
          <Stack.Screen name="SessionSetup" component={SessionSetupScreen} />
          <Stack.Screen name="ParkPicker" component={ParksScreen} />
          <Stack.Screen name="Trails" component={TrailsScreen} />
          <Stack.Screen name="SoundPicker" component={SoundPickerScreen} />
          <Stack.Screen name="Stamps" component={StampsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} options={modal} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function createNavigationTheme({ isDark, colors }: Theme) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
    },
  };
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
