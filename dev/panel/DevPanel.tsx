import { useEffect, useReducer } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "../../src/components/Common/AppText";
import { darkTheme } from "../../src/theme/themes";
import { radius, spacing } from "../../src/theme/tokens";
import type { DevEnvironment } from "../DevEnvironment";
import { SCENARIO_NAMES } from "../scenarios/scenarios";
import { getPanelSections, type PanelControl } from "./panelSections";

const REFRESH_INTERVAL_MS = 1000;

export function DevPanel({ environment }: { environment: DevEnvironment }) {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  const [showsScenarios, toggleScenarios] = useReducer((isShown: boolean) => !isShown, false);

  useEffect(() => {
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    const fakes = [environment, ...environment.getFakes().map(([, fake]) => fake)];
    const unsubscribers = fakes.map(fake => fake.observe(refresh));
    return () => {
      clearInterval(intervalId);
      unsubscribers.forEach(unsubscribe => unsubscribe());
    };
  }, [environment]);

  const scenarioControls = SCENARIO_NAMES.map(name => ({
    label: name,
    onPress: () => void environment.loadScenario(name),
  }));
  const scenarioSection = {
    title: "Scenario",
    status: "A scenario replaces everything that is stored.",
    controls: [
      { label: "Choose…", isOn: showsScenarios, onPress: toggleScenarios },
      ...(showsScenarios ? scenarioControls : []),
    ],
  };

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      {[scenarioSection, ...getPanelSections(environment)].map(({ title, status, controls }) => (
        <View key={title} style={styles.section}>
          <AppText variant="overline" color="accentText">
            {title}
            <AppText variant="footnote" color="textSecondary" style={styles.status}>
              {status && `  ${status}`}
            </AppText>
          </AppText>
          <View style={styles.controls}>
            {controls.map(control => (
              <PanelButton key={control.label} {...control} />
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

function PanelButton({ label, isOn, onPress }: PanelControl) {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.button, isOn && styles.buttonOn]}>
      <AppText variant="footnote" color={isOn ? "onAccent" : "text"}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: darkTheme.colors.surface },
  content: { gap: spacing.lg, padding: spacing.lg },
  section: { gap: spacing.xs },
  status: { textTransform: "none", letterSpacing: 0 },
  controls: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  button: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: darkTheme.colors.border,
  },
  buttonOn: { backgroundColor: darkTheme.colors.accent },
});
