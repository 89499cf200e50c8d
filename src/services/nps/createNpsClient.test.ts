import { inspect } from "node:util";
import { createLocalNpsClient } from "../../../dev/npsServer/createLocalNpsClient";
import { startNpsServer } from "../../../dev/npsServer/startNpsServer";

const YOSEMITE = { id: "yose", parkCode: "yose", lat: 37.83, lon: -119.5 };

let server;
let client;

beforeEach(async () => {
  server = await startNpsServer();
  client = createLocalNpsClient(server.url);
});

afterEach(() => server.close());

describe("fetchParks", () => {
  it("returns the 63 parks with parsed coordinates", async () => {
    const parks = await client.fetchParks();

    expect(parks).toHaveLength(63);
    expect(parks).toContainEqual(expect.objectContaining({ ...YOSEMITE, name: "Yosemite" }));
  });

  it("requests pages until it has all records", async () => {
    server.setSwitches({ maxPageSize: 30 });

    expect(await client.fetchParks()).toHaveLength(63);
    expect(server.requests.map(({ query }) => query.start)).toEqual(["0", "30", "60"]);
  });

  it.each([
    [{ errorStatus: 403 }, "refused"],
    [{ errorStatus: 429 }, "rateLimited"],
    [{ errorStatus: 500 }, "unavailable"],
    [{ errorStatus: 503 }, "unavailable"],
    [{ isOffline: true }, "unavailable"],
    [{ bodyFault: "malformed" }, "unavailable"],
    [{ bodyFault: "error" }, "unavailable"],
    [{ bodyFault: "empty" }, "unavailable"],
  ])("rejects after one request with %j as %s", async (switches, failure) => {
    server.setSwitches(switches);

    await expect(client.fetchParks()).rejects.toMatchObject({ failure });
    expect(server.requests).toHaveLength(1);
  });

  it.each([{ errorStatus: 403 }, { isOffline: true }, { bodyFault: "error" }])(
    "rejects after %j with an error that does not contain the API key",
    async switches => {
      server.setSwitches(switches);

      const error = await client.fetchParks().catch(reason => reason);

      expect(inspect(error, { depth: null })).not.toContain(server.requests[0].query.api_key);
    },
  );

  it("rejects a response that takes longer than timeoutMs", async () => {
    server.setSwitches({ delayMs: 30_000 });

    await expect(createLocalNpsClient(server.url, 50).fetchParks()).rejects.toThrow(/timeout/);
  });
});

describe("fetchTrails", () => {
  it("merges the sources into trails", async () => {
    const result = await client.fetchTrails(YOSEMITE);

    expect(result).toMatchObject({ isComplete: true, failure: null });
    expect(result.trails).toContainEqual({
      id: "yose-valley-view-loop",
      parkId: "yose",
      name: "Valley View Loop",
      lengthMiles: 5,
      encodedRoute: expect.stringMatching(/.{100}/),
      isFeatured: true,
    });
  });

  it("sends the API key to the API and not to the map service", async () => {
    await client.fetchTrails(YOSEMITE);

    expect(
      Object.fromEntries(
        server.requests.map(({ endpoint, query }) => [endpoint, "api_key" in query]),
      ),
    ).toEqual({
      map: false,
      thingstodo: true,
      places: true,
    });
  });

  it("follows exceededTransferLimit at the top level and under properties", async () => {
    const unpagedResult = await client.fetchTrails(YOSEMITE);
    server.setSwitches({ maxPageSize: 5 });

    expect(await client.fetchTrails(YOSEMITE)).toEqual(unpagedResult);
  });

  it("treats an error inside HTTP 200 as a failure of that source only", async () => {
    server.setSwitches({ bodyFault: "error", faultyEndpoint: "map" });

    expect(await client.fetchTrails(YOSEMITE)).toMatchObject({
      isComplete: false,
      failure: "unavailable",
      populatedSources: ["thingsToDo", "places"],
      trails: [{ encodedRoute: "" }, { encodedRoute: "" }],
    });
  });

  it("treats well-formed empty responses as a success", async () => {
    server.setSwitches({ bodyFault: "empty" });

    expect(await client.fetchTrails(YOSEMITE)).toMatchObject({ isComplete: true, trails: [] });
  });

  it("does not put an invalid parkCode into the where expression", async () => {
    await client.fetchTrails({ ...YOSEMITE, parkCode: "yo'se" });

    expect(server.requests.map(({ endpoint }) => endpoint).sort()).toEqual([
      "places",
      "thingstodo",
    ]);
  });
});
