import { catalogScenarios } from "./catalogScenarios";
import { journeyScenarios } from "./journeyScenarios";
import type { Scenario } from "./Scenario";
import { sessionScenarios } from "./sessionScenarios";
import { settingsScenarios } from "./settingsScenarios";
import { soundScenarios } from "./soundScenarios";
import { storageScenarios } from "./storageScenarios";

const SCENARIOS: Record<string, Scenario> = {
  ...sessionScenarios,
  ...catalogScenarios,
  ...soundScenarios,
  ...journeyScenarios,
  ...settingsScenarios,
  ...storageScenarios,
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

export function getScenario(name: string): Scenario {
  const scenario = SCENARIO_NAMES.includes(name) ? SCENARIOS[name] : undefined;
  if (!scenario) {
    throw new Error(`scenario must be one of ${SCENARIO_NAMES.join(", ")}; received "${name}"`);
  }
  return scenario;
}
