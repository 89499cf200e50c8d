import { createLocalNpsClient } from "../../../dev/npsServer/createLocalNpsClient";
import { startNpsServer } from "../../../dev/npsServer/startNpsServer";

it("lists the sample parks and trails", async () => {
  const server = await startNpsServer();
  const client = createLocalNpsClient(server.url);
  const parks = await client.fetchParks();
  const { trails } = await client.fetchTrails(parks.find(park => park.id === "yose"));
  await server.close();

  expect(parks).toHaveLength(63);
  expect(trails[0]).toMatchObject({ id: "yose-valley-view-loop", lengthMiles: 5 });
});
