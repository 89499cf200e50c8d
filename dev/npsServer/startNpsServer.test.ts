import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { createLocalNpsClient } from "./createLocalNpsClient";
import { MAPPED_TRAIL_MILES } from "./fixtures/sampleTrails";
import { startNpsServer } from "./startNpsServer";

describe("with the fixtures", () => {
  let server;
  const putSwitches = body => fetch(`${server.url}/switches`, { method: "PUT", body });

  beforeEach(async () => {
    server = await startNpsServer();
  });

  afterEach(() => server.close());

  it("gives trails to all parks but three", async () => {
    const client = createLocalNpsClient(server.url);
    const emptyParkIds = [];
    for (const park of await client.fetchParks()) {
      if ((await client.fetchTrails(park)).trails.length === 0) emptyParkIds.push(park.id);
    }

    expect(emptyParkIds).toEqual(["drto", "gaar", "kova"]);
  });

  it("serves routes that measure the length of each sample trail", async () => {
    const client = createLocalNpsClient(server.url);
    const parks = await client.fetchParks();
    server.setSwitches({ bodyFault: "empty", faultyEndpoint: "thingstodo" });
    for (const park of parks) {
      const { trails } = await client.fetchTrails(park);

      expect(Object.fromEntries(trails.map(trail => [trail.name, trail.lengthMiles]))).toEqual(
        MAPPED_TRAIL_MILES[park.parkCode] ?? {},
      );
    }
  });

  it("refuses an API request without a key", async () => {
    const response = await fetch(`${server.url}/api/v1/parks`);

    expect(response.status).toBe(403);
  });

  it("applies the switches of a PUT request", async () => {
    await putSwitches(JSON.stringify({ errorStatus: 503 }));

    expect((await fetch(`${server.url}/map/query`)).status).toBe(503);
  });

  it.each(['{"delayMs":-1}', '{"delay":1}', "{"])("rejects the switches %s", async body => {
    expect((await putSwitches(body)).status).toBe(400);
  });
});

describe("with a recordingsDirectory", () => {
  let recordingsDirectory;

  beforeEach(() => {
    recordingsDirectory = mkdtempSync(path.join(tmpdir(), "nps-recordings-"));
  });

  afterEach(() => rmSync(recordingsDirectory, { recursive: true }));

  it("serves its files, and an empty result for a missing file", async () => {
    const data = [
      { parkCode: "test", fullName: "Test National Park", designation: "National Park" },
    ];
    writeFileSync(
      path.join(recordingsDirectory, "parks.json.gz"),
      gzipSync(JSON.stringify({ data })),
    );
    const server = await startNpsServer({ recordingsDirectory });
    const client = createLocalNpsClient(server.url);

    const [park] = await client.fetchParks();
    const result = await client.fetchTrails(park);
    await server.close();

    expect(park.name).toBe("Test");
    expect(result).toMatchObject({ trails: [], isComplete: true });
  });

  it("does not start without parks.json.gz", async () => {
    await expect(startNpsServer({ recordingsDirectory })).rejects.toThrow(/parks\.json\.gz/);
  });
});
