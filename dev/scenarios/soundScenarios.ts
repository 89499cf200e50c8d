import type { Scenario } from "./Scenario";
import { sessionScenarios } from "./sessionScenarios";

const seedRunningSession = sessionScenarios["session-running"].seed;

export const soundScenarios = {
  "session-silent-mode": {
    seed(services) {
      seedRunningSession(services);
      services.soundPlayer.setState({ isSilentMode: true });
    },
  },
  "session-sound-failed": {
    seed(services) {
      seedRunningSession(services);
      services.soundPlayer.setState({ failsToLoad: true });
    },
  },
} satisfies Record<string, Scenario>;
