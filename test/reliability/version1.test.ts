import { getFocusedSec } from "../../src/domain/session/timer";
import { importHistory, previewImport } from "../../src/store/backup/backupThunks";
import { selectHistorySummary, selectStreaks } from "../../src/store/history/historySelectors";
import backupFixture from "../fixtures/version1/backup.json";
import storageFixture from "../fixtures/version1/storage.json";
import { openTestStore } from "../support/openTestStore";
import { START_MS } from "../support/testServices";

// The fixtures are what version 1 left on users' phones, so they never change.

const EXPECTED_FIGURES = {
  sessionCount: 6,
  completedCount: 5,
  focusedMin: 175,
  distanceSec: 8520,
  trailDistancesSec: { "arch-delicate-arch": 900, "yose-valley-view-loop": 3300 },
  stampDates: { arch: "2027-01-05" },
  streaks: { currentDayCount: 2, longestDayCount: 2 },
};

function mapValues(map, getValue) {
  return Object.fromEntries([...map].map(([key, value]) => [key, getValue(value)]));
}

function getFigures(state) {
  const summary = selectHistorySummary(state);
  return {
    sessionCount: state.history.sessions.length,
    completedCount: summary.completedCount,
    focusedMin: summary.focusedSec / 60,
    distanceSec: summary.distanceSec,
    trailDistancesSec: mapValues(summary.progressByTrailId, progress => progress.distanceSec),
    stampDates: mapValues(summary.stampsByParkId, progress => progress.completedDate),
    streaks: selectStreaks(state, "2027-01-11"),
  };
}

describe("stored format version 1", () => {
  async function openFixture() {
    function seed({ storage, billing }) {
      // The App Store's reply would replace the stored entitlement.
      jest.spyOn(billing, "getEntitlement").mockRejectedValue(new Error("Offline"));
      for (const [key, value] of Object.entries(storageFixture)) {
        storage.items.set(key, JSON.stringify(value));
      }
    }
    const { store } = await openTestStore({ scenario: "fresh-install", seed });
    return store.getState();
  }

  it.each(Object.keys(storageFixture))("keeps every field of %s", async key => {
    const state = await openFixture();

    expect(state[key.replace("persist:", "")]).toMatchObject(storageFixture[key].state);
  });

  it("gives the expected figures", async () => {
    expect(getFigures(await openFixture())).toEqual(EXPECTED_FIGURES);
  });

  it("restores the paused session at 10:30", async () => {
    const { session } = (await openFixture()).activeSession;

    expect([session.state, getFocusedSec(session, START_MS)]).toEqual(["paused", 630]);
  });
});

describe("backup version 1", () => {
  async function importFixture() {
    const { store, services } = await openTestStore();
    const contents = JSON.stringify(backupFixture);
    services.files.setState({ fileToPick: { name: "backup.json", contents } });
    const { preview } = await store.dispatch(previewImport());
    await store.dispatch(importHistory(preview.history));
    return store.getState();
  }

  it("keeps every field of every record", async () => {
    const { attempts, sessions } = backupFixture;

    expect((await importFixture()).history).toMatchObject({ attempts, sessions });
  });

  it("gives the expected figures", async () => {
    expect(getFigures(await importFixture())).toEqual(EXPECTED_FIGURES);
  });
});
