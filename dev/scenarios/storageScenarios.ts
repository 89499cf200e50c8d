import { getStorageKey, type StoredSliceName } from "../../src/store/persistence/storedSlices";
import type { FakeServices } from "../fakes/createFakeServices";
import type { Scenario } from "./Scenario";
import { seedRegularHiker } from "./seedUsers";
import { sessionScenarios } from "./sessionScenarios";

/** The regular hiker, with the stored text of each of `sliceNames` passed through `change`. */
function seedChangedText(
  services: FakeServices,
  sliceNames: StoredSliceName[],
  change: (text: string) => string,
): void {
  seedRegularHiker(services);
  const { items } = services.storage;
  for (const key of sliceNames.map(getStorageKey)) items.set(key, change(items.get(key) ?? ""));
}

/** Removes the end of the text; in history, that is the end of the last session. */
function truncateText(text: string): string {
  return text.slice(0, -40);
}

export const storageScenarios = {
  "storage-slow": {
    seed(services) {
      seedRegularHiker(services);
      services.storage.setState({ readDelayMs: 6000 });
    },
  },
  "storage-unavailable": {
    seed(services) {
      seedRegularHiker(services);
      services.storage.setState({ failsToRead: true });
    },
  },
  "storage-corrupt": { seed: services => seedChangedText(services, ["history"], truncateText) },
  "storage-corrupt-and-full": {
    seed(services) {
      seedChangedText(services, ["history", "lastSetup", "settings"], truncateText);
      services.storage.setState({ failsToWrite: true });
    },
  },
  "storage-newer-version": {
    seed: services =>
      seedChangedText(services, ["history"], text =>
        JSON.stringify({ ...JSON.parse(text), version: 999 }),
      ),
  },
  "storage-full": {
    seed(services) {
      sessionScenarios.recap.seed(services);
      services.storage.setState({ failsToWrite: true });
    },
  },
} satisfies Record<string, Scenario>;
