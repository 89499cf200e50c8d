import { readStoredSlice } from "../../../test/support/readStoredSlice";
import { createTestServices, START_MS } from "../../../test/support/testServices";
import { resetCorruptSlice } from "./resetCorruptSlice";

const HISTORY_KEY = "persist:history";
const COPY_KEY = `persist:history:corrupt:${START_MS}`;

function createCorruptServices() {
  const services = createTestServices({ scenario: "storage-corrupt" });
  const { items } = services.storage;
  return { services, items, corruptText: items.get(HISTORY_KEY) };
}

it("writes the copy before it replaces the key", async () => {
  const { services, items, corruptText } = createCorruptServices();

  await resetCorruptSlice(services, "history");

  expect(services.storage.writes.map(({ key }) => key)).toEqual([COPY_KEY, HISTORY_KEY]);
  expect(items.get(COPY_KEY)).toBe(corruptText);
});

it("leaves the key unchanged if the copy cannot be written", async () => {
  const { services, items, corruptText } = createCorruptServices();
  jest.spyOn(services.storage, "setItem").mockRejectedValueOnce(new Error("ENOSPC"));

  await expect(resetCorruptSlice(services, "history")).rejects.toThrow("ENOSPC");

  expect(items.get(HISTORY_KEY)).toBe(corruptText);
});

it("writes nothing when it is repeated", async () => {
  const { services } = createCorruptServices();
  await resetCorruptSlice(services, "history");

  await resetCorruptSlice(services, "history");

  expect(services.storage.writes).toHaveLength(2);
});

it("restores a lost attempt from the copy of the active session", async () => {
  const services = createTestServices({ scenario: "recap" });
  const { items } = services.storage;
  items.set(HISTORY_KEY, items.get(HISTORY_KEY).replace('"passNumber"', '"passNumbe'));

  await resetCorruptSlice(services, "history");

  expect(readStoredSlice(services, "history").attempts).toEqual([
    readStoredSlice(services, "activeSession").attempt,
  ]);
});
