import { decode } from "@googlemaps/polyline-codec";
import CheapRuler from "cheap-ruler";
import { buildTrails } from "./buildTrails";

const PARK = { id: "test", parkCode: "test", lat: 40, lon: -110 };
const ruler = new CheapRuler(PARK.lat, "miles");

/** Returns a straight line eastward, with one position per 0.05 miles. */
function createLine(startMiles, endMiles) {
  const edgeCount = Math.round((endMiles - startMiles) * 20);
  return Array.from({ length: edgeCount + 1 }, (_, index) =>
    ruler.offset([PARK.lon, PARK.lat], startMiles + index / 20, 0),
  );
}

function createSegment(name, overrides) {
  return { name, status: "", type: "", use: "", positions: createLine(0, 2), ...overrides };
}

function createDescription(title, html, overrides) {
  return { title, activities: ["Hiking"], htmlFields: [html], position: null, ...overrides };
}

describe("mapped trails", () => {
  it("measures a trail and stores its route as [lat, lon]", () => {
    const [trail] = buildTrails(PARK, [createSegment("Pine")], []);

    expect(trail).toMatchObject({ id: "test-pine", name: "Pine Trail", lengthMiles: 2 });
    expect(decode(trail.encodedRoute)).toContainEqual([40, -110]);
  });

  it("joins the segments of differently spelled names", () => {
    const segments = [
      createSegment("PINE TRAIL"),
      createSegment("Pine", { positions: createLine(2, 3) }),
    ];

    expect(buildTrails(PARK, segments, [])).toMatchObject([{ lengthMiles: 3 }]);
  });

  it("counts a segment that is stored twice once", () => {
    const segments = [
      createSegment("Pine"),
      createSegment("Pine", { positions: createLine(0, 2).reverse() }),
    ];

    expect(buildTrails(PARK, segments, [])).toMatchObject([{ lengthMiles: 2 }]);
  });

  it("turns onto a segment that starts in the middle of another", () => {
    const fork = createLine(0, 2)[30];
    const branch = createSegment("Pine", { positions: [fork, ruler.offset(fork, 0, 1)] });

    expect(buildTrails(PARK, [createSegment("Pine"), branch], [])).toMatchObject([
      { lengthMiles: 2.5 },
    ]);
  });

  it("does not follow a long straight edge inside a segment", () => {
    const positions = [...createLine(0, 2), ...createLine(9, 10)];

    expect(buildTrails(PARK, [createSegment("Pine", { positions })], [])).toMatchObject([
      { lengthMiles: 2 },
    ]);
  });

  it.each(["", "Hike | PackOrSaddle", "Hiker/Pedestrian|Snowshoe", "Low Use"])(
    "keeps a trail whose use is %j",
    use => {
      expect(buildTrails(PARK, [createSegment("Pine", { use })], [])).toHaveLength(1);
    },
  );

  it.each([
    "Pond Carriage Road",
    "Old Stage Road",
    "Cooper Road Trail",
    "Big Creek Portal Trail",
    "Ridge Trail: Lake-Pine Campground",
  ])("keeps a trail named %j", name => {
    expect(buildTrails(PARK, [createSegment(name)], [])).toMatchObject([{ name }]);
  });

  it.each([
    ["no name", { name: " " }],
    ["a generic name", { name: "Connector Trail" }],
    ["a water name and a land type", { name: "Pine River Water Trail" }],
    ["a parking name", { name: "Lake Parking Path" }],
    ["a campsite name", { name: "2B1 Campsite Spur" }],
    ["a road name", { name: "Pine Valley Road" }],
    ["a drive name", { name: "Skyline Drive (Road)" }],
    ["a facility name", { name: "Pine Museum" }],
    ["a snow type", { type: "Snow Trail" }],
    ["a watercraft use", { use: "Non-Motorized Watercraft" }],
    ["a decommissioned status", { status: "Decommissioned" }],
    ["a length under 0.25 miles", { positions: createLine(0, 0.2) }],
    ["an implausible length", { positions: createLine(0, 150) }],
    ["a position far from the park", { positions: createLine(900, 902) }],
  ])("omits a segment with %s", (_description, overrides) => {
    expect(buildTrails(PARK, [createSegment("Pine", overrides)], [])).toEqual([]);
  });
});

describe("described hikes", () => {
  it("lists an unmapped hike with its stated length", () => {
    expect(
      buildTrails(PARK, [], [createDescription("Hike to Pine Falls", "8 miles roundtrip")]),
    ).toMatchObject([{ name: "Pine Falls", lengthMiles: 8, encodedRoute: "", isFeatured: true }]);
  });

  it("omits an unmapped hike without a stated length", () => {
    expect(buildTrails(PARK, [], [createDescription("Pine Falls", "A fine hike.")])).toEqual([]);
  });

  it.each([
    ["Hiking in the Park", ["Hiking"]],
    ["Pine Ski Trail", ["Hiking"]],
    ["Float the Lake Loop", ["Boating"]],
    ["Pine Lodge", []],
  ])("omits %j with the activities %j", (title, activities) => {
    const description = createDescription(title, "A 5-mile loop.", { activities });

    expect(buildTrails(PARK, [], [description])).toEqual([]);
  });

  it.each([
    ["sequ", ["South", "Anywhere"]],
    ["kica", ["North", "Anywhere"]],
  ])("gives %s its records of seki and those without coordinates", (id, expectedNames) => {
    const descriptions = [
      createDescription("South", "A 2-mile loop.", { position: [-118.7, 36.5] }),
      createDescription("North", "A 2-mile loop.", { position: [-118.7, 36.8] }),
      createDescription("Anywhere", "A 2-mile loop."),
    ];

    const trails = buildTrails({ ...PARK, id, parkCode: "seki" }, [], descriptions);

    expect(trails.map(trail => trail.name)).toEqual(expectedNames);
  });
});

describe("merging", () => {
  const segments = [createSegment("Pine Creek Trail")];

  it("merges two trailheads with the mapped trail, whose id stays the same", () => {
    const trails = buildTrails(PARK, segments, [
      createDescription("Pine Creek Trailhead", "Distance: 4.1 mi", { activities: [] }),
      createDescription("Pine Creek Trailhead at the Top", "Distance: 4.1 mi", { activities: [] }),
    ]);

    expect(trails).toEqual([
      { ...buildTrails(PARK, segments, [])[0], lengthMiles: 4.1, isFeatured: true },
    ]);
  });

  it("merges a similar name with a plausible length", () => {
    expect(
      buildTrails(PARK, segments, [createDescription("Pine Creek Overlook", "Length: 4 mi")]),
    ).toMatchObject([{ id: "test-pine-creek", name: "Pine Creek Overlook", lengthMiles: 4 }]);
  });

  it.each([
    ["Bridal Path", "Bridle Path"],
    ["High View Nature Trail", "Hi-View Trail"],
  ])("merges the mapped %j with the described %j", (mappedName, name) => {
    expect(
      buildTrails(PARK, [createSegment(mappedName)], [createDescription(name, "Length: 2.1 mi")]),
    ).toMatchObject([{ name, encodedRoute: expect.stringMatching(/./) }]);
  });

  it("keeps a similar name with an implausible length separate", () => {
    expect(
      buildTrails(PARK, segments, [createDescription("Pine Creek Loop", "Length: 11 mi")]),
    ).toHaveLength(2);
  });

  it("uses the mapped length if two records disagree", () => {
    const descriptions = ["Length: 3 mi", "Length: 5 mi"].map(html =>
      createDescription("Pine Creek", html),
    );

    expect(buildTrails(PARK, segments, descriptions)).toMatchObject([{ lengthMiles: 2 }]);
  });

  it("uses the mapped length if the record describes a short section", () => {
    expect(
      buildTrails(PARK, segments, [createDescription("Pine Creek", "Length: 0.5 mi")]),
    ).toMatchObject([{ lengthMiles: 2 }]);
  });
});
