import { MAX_BACKUP_BYTES, serializeBackup } from "../../src/domain/backup/backupFormat";
import { createSampleHistory, type SampleHike } from "./sampleHistory";
import { getFiveMileTrail, getSampleTrail } from "./sampleTrails";
import type { Scenario } from "./Scenario";
import { seedHikes, seedRegularHiker, seedSubscriber } from "./seedUsers";

const INTENTIONS = ["Write the report", "Inbox zero", "Practice Spanish", "Read a chapter"];
const DURATIONS_MIN = [25, 45, 25, 60, 15];
const HIKES_PER_DAY = 4;

/** Returns `hikeCount` hikes up to today, with a day off every so often. */
function createManyHikes(hikeCount: number): SampleHike[] {
  const trails = [
    getSampleTrail("mora", "Wonderland Trail"),
    getSampleTrail("glac", "Highline Trail"),
    getSampleTrail("olym", "Hoh River Trail"),
  ];
  const fallbackTrail = getFiveMileTrail();
  return Array.from({ length: hikeCount }, (_, index) => {
    const hikingDaysAgo = Math.floor((hikeCount - 1 - index) / HIKES_PER_DAY);
    return {
      trail: trails[index % HIKES_PER_DAY] ?? fallbackTrail,
      daysAgo: hikingDaysAgo + Math.floor(hikingDaysAgo / 9),
      plannedMin: DURATIONS_MIN[index % DURATIONS_MIN.length],
      intention: INTENTIONS[index % INTENTIONS.length],
      intentionDone: index % 7 === 0,
    };
  });
}

function createHikesScenario(createHikes: () => SampleHike[]): Scenario {
  return {
    seed(services) {
      seedSubscriber(services);
      seedHikes(services, createHikes());
    },
  };
}

/** Two hikes that finish a trail. The second also earns a milestone, a stamp and a streak day. */
function createFinishingHikes(): SampleHike[] {
  const trail = getFiveMileTrail();
  return [
    { trail, daysAgo: 1, plannedMin: 90, intention: "Write the methods section" },
    { trail, daysAgo: 0, plannedMin: 30, intention: "Proofread it", intentionDone: true },
  ];
}

/** A subscriber with no history, for whom the Files picker returns a backup, after `edit`. */
function createImportScenario(edit = (text: string) => text, sizeBytes?: number): Scenario {
  return {
    seed(services) {
      seedSubscriber(services);
      const history = createSampleHistory(services.clock, createFinishingHikes());
      const contents = edit(serializeBackup(history, services.clock.getNowMs()));
      services.files.setState({ fileToPick: { name: "backup.json", contents, sizeBytes } });
    },
  };
}

export const journeyScenarios = {
  "journey-first-finish": createHikesScenario(createFinishingHikes),
  "journey-100-hikes": createHikesScenario(() => createManyHikes(100)),
  "journey-1000-hikes": createHikesScenario(() => createManyHikes(1000)),
  "stamps-no-catalog": {
    seed(services) {
      createHikesScenario(createFinishingHikes).seed(services);
      services.connectivity.setState({ isOnline: false });
    },
  },
  "backup-to-import": createImportScenario(),
  "backup-truncated": createImportScenario(text => text.slice(0, text.length / 2)),
  "backup-foreign": createImportScenario(() => '{ "name": "shopping list" }'),
  "backup-newer-version": createImportScenario(text =>
    text.replace(/"version": \d+/, '"version": 99'),
  ),
  "backup-damaged": createImportScenario(text => text.replace('"completed"', '"running"')),
  "backup-too-large": createImportScenario(undefined, MAX_BACKUP_BYTES + 1),
  "backup-import-unsaved": {
    seed(services) {
      createImportScenario().seed(services);
      services.storage.setState({ failsToWrite: true });
    },
  },
  "backup-export-fails": {
    seed(services) {
      seedRegularHiker(services);
      services.files.setState({ failsToShare: true });
    },
  },
} satisfies Record<string, Scenario>;
