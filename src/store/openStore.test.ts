import { seedState } from "../../dev/scenarios/seedState";
import { generateHistory } from "../../test/fixtures/generateHistory";
import { openTestStore, reopenTestStore } from "../../test/support/openTestStore";
import {
  createTestServices,
  flushAsyncWork,
  MINUTE_MS,
  START_MS,
} from "../../test/support/testServices";
import { dismissRecap, pauseSession } from "./activeSession/sessionThunks";
import { startSession } from "./activeSession/startSession";
import { selectHistorySummary } from "./history/historySelectors";
import { openStore } from "./openStore";
import { saveChanges } from "./persistence/saveChanges";

const USER_SLICE_NAMES = ["activeSession", "history", "lastSetup", "entitlement", "settings"];

afterEach(() => jest.useRealTimers());

async function countSessionsAfterRelaunch(services) {
  const { store } = await reopenTestStore(services);
  return store.getState().history.sessions.length;
}

describe("with 5,000 sessions", () => {
  const history = generateHistory(5000, START_MS);
  const seed = services => seedState(services, { history });

  it("keeps them all when each read takes 6 s", async () => {
    const services = createTestServices({ seed });
    services.storage.setState({ readDelayMs: 6000 });
    jest.useFakeTimers();

    const opening = openStore(services);
    await jest.advanceTimersByTimeAsync(7000);
    const { store, close } = await opening;
    close();
    jest.useRealTimers();
    services.storage.setState({ readDelayMs: 0 });

    expect(store.getState().history.sessions).toHaveLength(5000);
    expect(await countSessionsAfterRelaunch(services)).toBe(5000);
  });

  it("keeps them all when the read fails once", async () => {
    const services = createTestServices({ seed });
    services.storage.setState({ failsToRead: true });

    const { status } = await openStore(services);
    await flushAsyncWork();
    services.storage.setState({ failsToRead: false });

    expect(status).toBe("unreadable");
    expect(await countSessionsAfterRelaunch(services)).toBe(5000);
  });
});

describe("an unreadable key", () => {
  it.each(USER_SLICE_NAMES)("blocks every write when it is %s", async sliceName => {
    const services = createTestServices({ scenario: "recap" });
    services.storage.items.set(`persist:${sliceName}`, "{");

    const result = await openStore(services);
    await flushAsyncWork();

    expect(result.failures).toEqual([{ sliceName, status: "corrupt", text: "{" }]);
    expect(services.storage.writes).toEqual([]);
  });

  it.each([
    ["", "corrupt"],
    ["null", "corrupt"],
    ['{"version":1}', "corrupt"],
    ['{"version":0,"state":{"attempts":[],"sessions":[]}}', "corrupt"],
    ['{"version":1,"state":{"attempts":[],"sessions":[{}]}}', "corrupt"],
    ['{"version":999}', "newerVersion"],
  ])("with the text '%s' is reported as %s", async (text, status) => {
    const services = createTestServices();
    services.storage.items.set("persist:history", text);

    expect((await openStore(services)).failures).toMatchObject([{ status }]);
  });

  it("is discarded when it is the catalog", async () => {
    const seed = ({ storage }) => storage.items.set("persist:catalog", "{");

    const { store } = await openTestStore({ scenario: "regular-hiker", seed });

    expect(store.getState().catalog.parkList).toBeNull();
  });
});

describe("a failed write", () => {
  it("leaves the session on Recap, from where a relaunch restores it", async () => {
    const { store, services, terminate } = await openTestStore({ scenario: "recap" });
    await store.dispatch(startSession());
    await flushAsyncWork();
    const { storage } = services;
    const setItem = storage.setItem.bind(storage);
    const spy = jest
      .spyOn(storage, "setItem")
      .mockImplementation((key, text) =>
        key === "persist:history" ? Promise.reject(new Error("ENOSPC")) : setItem(key, text),
      );

    services.clock.advance(25 * MINUTE_MS);
    await store.dispatch(dismissRecap());
    await terminate();
    spy.mockRestore();

    expect(await countSessionsAfterRelaunch(services)).toBe(3);
  });

  it("stops a new session from replacing the unsaved one", async () => {
    const { store } = await openTestStore({ scenario: "storage-full" });

    expect(await store.dispatch(startSession())).toBe("unsaved");
  });

  it("is repeated when the app returns to the foreground", async () => {
    const { store, services } = await openTestStore({ scenario: "storage-full" });
    services.system.changeActivity("background");
    await flushAsyncWork();
    services.storage.setState({ failsToWrite: false });

    services.system.changeActivity("active");
    await flushAsyncWork();

    expect(store.getState().status.hasUnsavedChanges).toBe(false);
    expect(JSON.parse(services.storage.items.get("persist:history")).state.sessions).toHaveLength(
      2,
    );
  });
});

describe("writes", () => {
  async function openRunningSession() {
    const opened = await openTestStore({ scenario: "session-running" });
    opened.services.storage.writes.length = 0;
    return opened;
  }

  it("do not happen while a session runs", async () => {
    const { services } = await openRunningSession();

    services.clock.advance(14 * MINUTE_MS);
    await flushAsyncWork();

    expect(services.storage.writes).toEqual([]);
  });

  it("of a pause touch only the active session", async () => {
    const { store, services } = await openRunningSession();

    store.dispatch(pauseSession());
    await flushAsyncWork();

    expect(services.storage.writes.map(({ key }) => key)).toEqual(["persist:activeSession"]);
  });

  it("do not recompute the summary of history", async () => {
    const { store } = await openRunningSession();
    const summary = selectHistorySummary(store.getState());

    await store.dispatch(saveChanges());

    expect(selectHistorySummary(store.getState())).toBe(summary);
  });
});
