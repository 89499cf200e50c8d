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
