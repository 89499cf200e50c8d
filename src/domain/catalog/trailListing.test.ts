import { createEmptyProgress } from "../progress/attemptProgress";
import { createTrailSnapshot } from "./createTrailSnapshot";
import { listTrails, sortListings } from "./trailListing";

const PARK = { id: "test", name: "Test", fullName: "Test National Park" };
const TIME = "2027-01-11T10:00:00.000Z";

function createTrail(name, lengthMiles, isFeatured = false) {
  return { id: name, parkId: PARK.id, name, lengthMiles, encodedRoute: "route", isFeatured };
}

function createProgressEntry(trail, overrides) {
  const attempt = { trail: createTrailSnapshot(PARK, trail), startedAt: TIME };
  return [trail.id, { ...createEmptyProgress(attempt), distanceSec: 1440, ...overrides }];
}

it("lists a trail with progress that the catalog no longer has", () => {
  const progressByTrailId = new Map([createProgressEntry(createTrail("Removed", 3))]);

  expect(listTrails(PARK, [], progressByTrailId)).toMatchObject([{ trail: { name: "Removed" } }]);
});

it("keeps the length that an unfinished attempt started with", () => {
  const progressByTrailId = new Map([createProgressEntry(createTrail("Pine", 3))]);

  expect(listTrails(PARK, [createTrail("Pine", 9)], progressByTrailId)).toMatchObject([
    { trail: { lengthMiles: 3 } },
  ]);
});

it("lists a trail with progress once if a refresh changed its id", () => {
  const trail = createTrail("Pine Overlook", 3);
  const progressByTrailId = new Map([createProgressEntry(trail)]);

  expect(listTrails(PARK, [{ ...trail, id: "Pine" }], progressByTrailId)).toMatchObject([
    { trail: { id: trail.id } },
  ]);
});

it.each([
  ["a featured day hike", "a featured trek", ["Bright", 8, true], ["Across", 40, true]],
  ["a short featured hike", "an unfeatured one", ["Landing", 0.5, true], ["Basin", 8]],
  ["a featured spur", "an unfeatured hike", ["Peak Spur", 5, true], ["Basin", 8]],
  ["a hike", "a shared-use path", ["Primitive Loop", 3], ["Canyon Pathway", 9]],
  ["a hike named after a horse", "a horse trail", ["Lost Horse Loop", 6], ["Bay Horse Trail", 6]],
])("suggests %s before %s", (_first, _second, firstArguments, secondArguments) => {
  const trails = [createTrail(...secondArguments), createTrail(...firstArguments)];

  const [listing] = sortListings(listTrails(PARK, trails, new Map()), "suggested", 25);

  expect(listing.trail.name).toBe(firstArguments[0]);
});

it.each([
  ["suggested", ["Underway", "Featured", "Basin", "Alder Connector", "Short", "Finished"]],
  ["oneHike", ["Underway", "Short", "Alder Connector", "Featured", "Basin", "Finished"]],
  ["longest", ["Basin", "Finished", "Featured", "Underway", "Alder Connector", "Short"]],
])("sorts by %s", (order, expectedNames) => {
  const underway = createTrail("Underway", 2);
  const finished = createTrail("Finished", 6);
  const trails = [
    createTrail("Short", 0.4),
    createTrail("Alder Connector", 1.5),
    createTrail("Basin", 8),
    createTrail("Featured", 4, true),
  ];
  const progressByTrailId = new Map([
    createProgressEntry(underway),
    createProgressEntry(finished, { completedAt: TIME }),
  ]);

  const listings = sortListings(listTrails(PARK, trails, progressByTrailId), order, 25);

  expect(listings.map(listing => listing.trail.name)).toEqual(expectedNames);
});
