import { startNpsServer } from "../../../dev/npsServer/startNpsServer";
import { openTestStore } from "../../../test/support/openTestStore";
import { START_MS } from "../../../test/support/testServices";
import { DAY_MS } from "../../domain/calendar/localDate";
import {
  selectCachedTrails,
  selectParkList,
  selectParksRequest,
  selectTrailsRequest,
} from "./catalogSelectors";
import { loadParks, loadTrails, refreshParks, refreshTrails } from "./catalogThunks";

let server;
let services;
let store;
let terminate;

const getCache = (parkId = "yose") => selectCachedTrails(store.getState(), parkId);
const getTrailsRequest = () => selectTrailsRequest(store.getState(), "yose");

beforeEach(async () => {
  server = await startNpsServer();
  ({ store, services, terminate } = await openTestStore({ npsServerUrl: server.url }));
  await store.dispatch(loadParks());
  server.requests.length = 0;
});

afterEach(async () => {
  await terminate();
  await server.close();
});

describe("the park list", () => {
  it("is not requested again within 30 days", async () => {
    services.clock.setNowMs(START_MS + 30 * DAY_MS);

    await store.dispatch(loadParks());

    expect(server.requests).toEqual([]);
  });

  it("is refreshed after 30 days", async () => {
    services.clock.setNowMs(START_MS + 31 * DAY_MS);

    await store.dispatch(loadParks());

    expect(selectParkList(store.getState()).cachedAt).toBe("2027-02-11T10:00:00.000Z");
  });

  it.each([{ errorStatus: 500 }, { bodyFault: "empty" }])("is kept after %j", async switches => {
    const parkList = selectParkList(store.getState());
    server.setSwitches(switches);

    await store.dispatch(refreshParks());

    expect(selectParkList(store.getState())).toBe(parkList);
    expect(selectParksRequest(store.getState()).failure).toBe("unavailable");
  });
});

describe("a park that is not cached", () => {
  it("is requested once by concurrent loads", async () => {
    await Promise.all([store.dispatch(loadTrails("yose")), store.dispatch(loadTrails("yose"))]);

    expect(server.requests).toHaveLength(3);
  });

  it("is not requested while offline", async () => {
    services.connectivity.setState({ isOnline: false });

    await store.dispatch(loadTrails("yose"));

    expect(server.requests).toEqual([]);
    expect(getTrailsRequest().failure).toBe("offline");
  });

  it("is cached as empty if it has no trail", async () => {
    await store.dispatch(loadTrails("gaar"));

    expect(getCache("gaar")).toMatchObject({ trails: [], isComplete: true });
  });

  it("is not cached as empty if a source failed", async () => {
    server.setSwitches({ errorStatus: 500, faultyEndpoint: "thingstodo" });

    await store.dispatch(loadTrails("sequ"));

    expect(getCache("sequ")).toBeUndefined();
  });

  it("gets the trails of the other sources if one fails, and the rest at the next load", async () => {
    server.setSwitches({ errorStatus: 500, faultyEndpoint: "map" });
    await store.dispatch(loadTrails("yose"));
    expect(getCache().trails).toHaveLength(2);

    server.setSwitches({ errorStatus: null });
    await store.dispatch(loadTrails("yose"));

    expect(getCache().trails).toHaveLength(8);
  });

  it("keeps a partial cache if the next load loses one of its sources", async () => {
    server.setSwitches({ errorStatus: 500, faultyEndpoint: "places" });
    await store.dispatch(loadTrails("yose"));
    const cache = getCache();

    server.setSwitches({ faultyEndpoint: "map" });
    await store.dispatch(loadTrails("yose"));

    expect(getCache()).toBe(cache);
  });
});

describe("a cached park", () => {
  beforeEach(async () => {
    await store.dispatch(loadTrails("yose"));
    server.requests.length = 0;
  });

  it("loads with no request", async () => {
    await store.dispatch(loadTrails("yose"));

    expect(server.requests).toEqual([]);
  });

  it("is refreshed after 30 days", async () => {
    services.clock.setNowMs(START_MS + 31 * DAY_MS);

    await store.dispatch(loadTrails("yose"));

    expect(getCache().cachedAt).toBe("2027-02-11T10:00:00.000Z");
  });

  it.each([
    { isOffline: true },
    { errorStatus: 429 },
    { bodyFault: "malformed" },
    { bodyFault: "empty" },
    { bodyFault: "empty", faultyEndpoint: "map" },
    { errorStatus: 500, faultyEndpoint: "places" },
  ])("keeps its cache and reports a failure after %j", async switches => {
    const cache = getCache();
    server.setSwitches(switches);

    await store.dispatch(refreshTrails("yose"));

    expect(getCache()).toBe(cache);
    expect(getTrailsRequest().failure).not.toBeNull();
  });
});

describe("when the connection returns", () => {
  it("repeats a request that failed offline", async () => {
    services.connectivity.setState({ isOnline: false });
    await store.dispatch(loadTrails("yose"));

    services.connectivity.setState({ isOnline: true });
    await new Promise(resolve => store.subscribe(() => getTrailsRequest().isPending || resolve()));

    expect(getCache().isComplete).toBe(true);
  });

  it.each([
    [{ errorStatus: 429 }, "rateLimited"],
    [{ errorStatus: 429, faultyEndpoint: "places" }, "rateLimited"],
    [{ errorStatus: 403 }, "refused"],
  ])("does not repeat a request that failed with %j", async (switches, failure) => {
    server.setSwitches(switches);
    await store.dispatch(loadTrails("yose"));

    services.connectivity.setState({ isOnline: false });
    services.connectivity.setState({ isOnline: true });

    expect(getTrailsRequest()).toEqual({ isPending: false, failure });
  });
});
