import { getFiveMileTrail } from "../../dev/scenarios/sampleTrails";
import { seedHikes } from "../../dev/scenarios/seedUsers";
import {
  abandonSession,
  dismissRecap,
  pauseSession,
} from "../../src/store/activeSession/sessionThunks";
import { startSession } from "../../src/store/activeSession/startSession";
import { importHistory } from "../../src/store/backup/backupThunks";
import { selectHistorySummary } from "../../src/store/history/historySelectors";
import { sessionDeleted } from "../../src/store/history/historySlice";
import { resetProgress } from "../../src/store/history/historyThunks";
import { generateHistory } from "../fixtures/generateHistory";
import { createTestServices, MINUTE_MS, START_MS } from "../support/testServices";
import { TestDevice } from "./TestDevice";

beforeAll(() => jest.useFakeTimers());

const dispatchStart = ({ store }) => store.dispatch(startSession());
const advanceToEnd = ({ services }) => services.clock.advance(25 * MINUTE_MS);
const dispatchDismissal = ({ store }) => store.dispatch(dismissRecap());
const dispatchReset = ({ store }) => store.dispatch(resetProgress());

function deleteLastSession({ store }) {
  store.dispatch(sessionDeleted({ sessionId: store.getState().history.sessions.at(-1).id }));
}

function describeOutcome({ store }) {
  const { activeSession, history } = store.getState();
  const { distanceSec } = selectHistorySummary(store.getState());
  const activeState = activeSession.session?.state ?? "no";
  return `${activeState} session, ${history.sessions.length} in history, ${distanceSec} s`;
}

/**
 * Runs `savedSteps` to the end, then `steps` with their writes held. Returns the distinct outcomes
 * of a relaunch after each sequence of writes that the storage could have committed.
 */
async function collectOutcomes(plan, writeIndexes = []) {
  const { scenario = "subscriber", savedSteps = [], steps, describe = describeOutcome } = plan;
  const seed = services => seedHikes(services, [{ trail: getFiveMileTrail(), plannedMin: 10 }]);
  const device = new TestDevice(createTestServices({ scenario, seed }));
  await device.launch();
  await device.commitAllWrites();
  for (const runStep of savedSteps) {
    runStep(device);
    await device.commitAllWrites();
  }
  for (const runStep of steps) {
    runStep(device);
    await device.countPendingWrites();
  }
  await device.commitWrites(writeIndexes);
  const pendingCount = await device.countPendingWrites();
  await device.terminate();
  await device.launch();
  const outcomes = new Set([describe(device)]);
  await device.terminate();

  for (let writeIndex = 0; writeIndex < pendingCount; writeIndex++) {
    const laterOutcomes = await collectOutcomes(plan, [...writeIndexes, writeIndex]);
    laterOutcomes.forEach(outcome => outcomes.add(outcome));
  }
  return [...outcomes];
}

describe("a termination between any two writes", () => {
  it("starts a session or does not", async () => {
    expect(await collectOutcomes({ steps: [dispatchStart] })).toEqual([
      "no session, 1 in history, 600 s",
      "running session, 1 in history, 600 s",
    ]);
  });

  it("pauses a session or leaves it running", async () => {
    const steps = [({ store }) => store.dispatch(pauseSession())];

    expect(await collectOutcomes({ savedSteps: [dispatchStart], steps })).toEqual([
      "running session, 1 in history, 600 s",
      "paused session, 1 in history, 600 s",
    ]);
  });

  it("abandons a session in both slices or in neither", async () => {
    const steps = [({ store }) => store.dispatch(abandonSession())];

    expect(await collectOutcomes({ savedSteps: [dispatchStart], steps })).toEqual([
      "running session, 1 in history, 600 s",
      "abandoned session, 2 in history, 600 s",
    ]);
  });

  it("credits a completed session once", async () => {
    expect(await collectOutcomes({ savedSteps: [dispatchStart], steps: [advanceToEnd] })).toEqual([
      "completed session, 2 in history, 2100 s",
    ]);
  });

  it("uses the free hike with its completion", async () => {
    const outcomes = await collectOutcomes({
      scenario: "free-user",
      savedSteps: [dispatchStart],
      steps: [advanceToEnd, dispatchDismissal],
      describe: ({ store }) => store.getState().entitlement.freeHikeUsed,
    });

    expect(outcomes).toEqual([true]);
  });

  it("keeps a session whose Recap is dismissed before history is saved", async () => {
    expect(
      await collectOutcomes({
        savedSteps: [dispatchStart],
        steps: [advanceToEnd, dispatchDismissal],
      }),
    ).toEqual(["completed session, 2 in history, 2100 s", "no session, 2 in history, 2100 s"]);
  });

  it("keeps a session that Hike again replaces before history is saved", async () => {
    expect(
      await collectOutcomes({ savedSteps: [dispatchStart], steps: [advanceToEnd, dispatchStart] }),
    ).toEqual(["completed session, 2 in history, 2100 s", "running session, 2 in history, 2100 s"]);
  });

  it("deletes a dismissed session or keeps it once", async () => {
    const savedSteps = [dispatchStart, advanceToEnd, dispatchDismissal];

    expect(await collectOutcomes({ savedSteps, steps: [deleteLastSession] })).toEqual([
      "no session, 2 in history, 2100 s",
      "no session, 1 in history, 600 s",
    ]);
  });

  it("resets all of history or none of it", async () => {
    const savedSteps = [dispatchStart, advanceToEnd, dispatchDismissal];

    expect(await collectOutcomes({ savedSteps, steps: [dispatchReset] })).toEqual([
      "no session, 2 in history, 2100 s",
      "no session, 0 in history, 0 s",
    ]);
  });

  it("imports all of a backup or none of it", async () => {
    const history = generateHistory(20, START_MS);
    const outcomes = await collectOutcomes({
      steps: [({ store }) => store.dispatch(importHistory(history))],
      describe: ({ store }) => store.getState().history.sessions.length,
    });

    expect(outcomes).toEqual([1, 21]);
  });
});
