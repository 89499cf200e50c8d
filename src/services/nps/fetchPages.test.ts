import axios from "axios";
import { fetchApiRecords, fetchMapFeatures } from "./fetchPages";

/** Returns a client that receives `data` for every request, whatever its offset. */
function createRepeatingClient(data) {
  return axios.create({ adapter: async config => ({ data, status: 200, headers: {}, config }) });
}

it("rejects if the map service reports a further page on every page", async () => {
  const mapService = createRepeatingClient({ features: [{}], exceededTransferLimit: true });

  await expect(fetchMapFeatures(mapService, "test")).rejects.toThrow("more than 50 pages");
});

it("rejects if the API returns an empty page before its total", async () => {
  const api = createRepeatingClient({ total: "3", data: [] });

  await expect(fetchApiRecords(api, "/parks")).rejects.toThrow("an empty page at offset 0");
});

it.each([null, "", {}, { total: "many", data: [] }, { total: "1", data: {} }])(
  "rejects the body %j as malformed",
  async body => {
    await expect(fetchApiRecords(createRepeatingClient(body), "/parks")).rejects.toThrow(
      "malformed body",
    );
  },
);
