import fc from "fast-check";
import { MAX_FIELD_LENGTH, parseStatedLength } from "./parseStatedLength";
import { MAX_TRAIL_MILES } from "./trailLengthLimits";

describe("one stated total", () => {
  it.each([
    ["Hike 3.5 miles (5.6 km) roundtrip to the lake.", 3.5],
    ["Distance: 1.3 mile", 1.3],
    ["This .9-mile (1.4 km) trail follows the rim.", 0.9],
    ["Length: ~13 miles", 13],
    ["The trail is 2.4 mi. round trip.", 2.4],
    ["An easy half-mile loop.", 0.5],
    ["A ½-mile boardwalk crosses the marsh.", 0.5],
    ["A 1½-mile walk.", 1.5],
    ["A 2 3/4 mile loop.", 2.75],
    ["A two mile out and back hike.", 2],
    ["The hike is two and a half miles long.", 2.5],
    ["The walk is a mile and a half round trip.", 1.5],
    ["A three-quarter mile nature trail.", 0.75],
    ["The path is half a mile long.", 0.5],
    ["The trail is one quarter of a mile long.", 0.25],
    ["This mile-long loop circles the pond.", 1],
    ["A twenty-two mile trek.", 22],
    ["A 4.6&nbsp;mile&nbsp;round-trip hike.", 4.6],
    ["A 6.4 mi (10.3 km) RT hike.", 6.4],
    ["An 8 km (5 mi) loop.", 5],
    ["Moderate = 2.2mi/3.54km total", 2.2],
    ["Round trip: 7 miles", 7],
    ["Round-trip distance is 5.4 miles.", 5.4],
    ["The loop is 3 miles.", 3],
    ["Out-and-back, 2.6 miles", 2.6],
    ["A one-third mile loop.", 0.33],
    ["The trail, which is 2.1 miles long, follows the creek.", 2.1],
    ["It is 3.5 miles from one end to the other.", 3.5],
    ["Distance 4.1 miles", 4.1],
    ["Roundtrip distance – 4.1 miles", 4.1],
    ["Trail length: 6 miles from the parking area", 6],
    ["A 2.5 Mile Loop Trail", 2.5],
    ["The route is 1.9 miles each way.", 1.9],
    ["<h3>Length</h3><p>12.4-miles (20 km)</p>", 12.4],
    ["<li><b>Length (one way) | </b>0.6 mi (1 km)</li>", 0.6],
    ["A brief (0.7 mile) loop starts here.", 0.7],
    ["Miles: 6.2 round trip", 6.2],
    ["Length (miles): 2.9", 2.9],
    ["The Bluff Trail stretches from the inn 4.5 miles north to the point.", 4.5],
    ["This 2-mile loop shares its start with the 18-mile Ridge Trail.", 2],
  ])("reads %j as %d", (html, expectedMiles) => {
    expect(parseStatedLength([html])).toBe(expectedMiles);
  });
});

describe("no stated total", () => {
  it.each([
    "The park has over 800 miles of hiking trails.",
    "Explore 17 miles of trails.",
    "Explore a 1 - 3 mile trail.",
    "Choose a 2 to 5 mile hike.",
    "Distance: 2–4 miles round trip",
    "Distance: 2 miles to 4 miles",
    "Distance from the visitor center: 12 miles",
    "Driving distance: 14 miles",
    "Hikes are between 2 and 6 miles long.",
    "Descend the Seven Mile Hole Trail.",
    "Take the Four Mile Trail to the top.",
    "Walk the Ten Mile Trail.",
    "The peak is visible 100 miles away.",
    "The trailhead is 2.4 miles north of the lodge.",
    "The trailhead is a 3 mile drive from town.",
    "The first half-mile trail section is paved.",
    "A 0.3-mile spur trail leads to the arch.",
    "Combine both for a 9-mile loop.",
    "The overlook adds 1 mile round trip.",
    "Hike 2 miles to the junction.",
    "The 11-mile Cove Loop Road leads to the trailhead.",
    "The lake is 3 miles long.",
    "This path is part of the 93-mile Summit Trail.",
    "The hike connects to the 20-mile Rim Trail.",
    "The cabins are 0.5 miles via a flat trail.",
    "Part of the 2,190-mile Appalachian Trail.",
    "Part of a 500-mile trail.",
    "Winds reach 60 miles per hour.",
    "Parking is at mile 45.5.",
    "A 0 mile hike.",
    "Expect a 5- to 6-mile hike.",
    "Distance: 1 mile to the bridge, 3 miles to the lake",
    "The state manages a 20-mile trail corridor.",
    "Allow for a 0.4-mile walk to the trailhead.",
    "Kayak the 4-mile loop.",
    "The shuttle makes a 16-mile round trip.",
    "The toilets are a quarter-mile walk.",
    "When the gate is locked, the hike is 9 miles round trip.",
    "If you leave a second car at the far end of the ridge and return along the old logging grade beside the river, the loop is 3 miles.",
    "Shorten the day with a 2-mile loop.",
    "Link both trails into a 12-mile loop.",
    "The paved part is a 0.3-mile path.",
    "The path ends at the 26-mile Crest Trail.",
    "The former 7-mile route is overgrown.",
    "Cave length: 35 miles",
    "Elk follow a 90-mile route.",
    "<p>Only portions of the trail are accessible.</p><p>Length: 1 mi</p>",
    "<style>.a { content: '3 mile loop' }</style>",
  ])("returns null for %j", html => {
    expect(parseStatedLength([html])).toBeNull();
  });
});

describe("several figures", () => {
  it("prefers a round trip to a labelled one-way length", () => {
    expect(parseStatedLength(["It is 3.3 miles roundtrip.", "Length (one way) | 1.4 mi"])).toBe(
      3.3,
    );
  });

  it("prefers the round trip of a sentence that states both", () => {
    expect(parseStatedLength(["It is 2 miles one way, or 4 miles round trip."])).toBe(4);
  });

  it("prefers a labelled length to a rounded one in the summary", () => {
    expect(parseStatedLength(["A quiet 8 mile loop.", "Length: 7.8 mi"])).toBe(7.8);
  });

  it("returns null if the summary contradicts the labelled length", () => {
    expect(parseStatedLength(["Hike 2.6 miles roundtrip.", "Length: 4 miles"])).toBeNull();
  });

  it("returns null for a record with several destinations", () => {
    const html = "<p>Tunnel: 1.8 miles roundtrip</p><p>Resthouse: 3 miles roundtrip</p>";

    expect(parseStatedLength([html])).toBeNull();
  });

  it("returns null if a one-way length exceeds the round trip", () => {
    const html = "<p>From the lake: 6 miles roundtrip</p><p>From the tram: 9 miles one way</p>";

    expect(parseStatedLength([html])).toBeNull();
  });

  it("ignores a list of other hikes", () => {
    const html = "<p>5 miles roundtrip</p><h3>Nearby hikes</h3><p>Falls: 2 miles roundtrip</p>";

    expect(parseStatedLength([html])).toBe(5);
  });
});

describe("any input", () => {
  const TOKENS = [
    ...["0", "1", "25", ".", "/", "-", " ", ",", "(", ")", "½", "half", "two", " and a "],
    ...[" mile", " mi", " km", " loop", " round trip", " one way", "Distance: ", "<p>", "&"],
  ];
  const htmlArbitrary = fc.oneof(
    fc.string({ unit: "binary", maxLength: 500 }),
    fc.string({ unit: fc.constantFrom(...TOKENS), maxLength: 60, size: "max" }),
  );

  it("returns null or a length within the limits", () => {
    fc.assert(
      fc.property(fc.array(htmlArbitrary, { maxLength: 6 }), htmlFields => {
        const miles = parseStatedLength(htmlFields);

        expect(miles === null || (miles > 0 && miles <= MAX_TRAIL_MILES)).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });

  it("reads any stated round trip after any text", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1200 }), fc.lorem(), (tenths, text) => {
        expect(parseStatedLength([`${text}. It is ${tenths / 10} miles round trip.`])).toBe(
          tenths / 10,
        );
      }),
    );
  });

  it("ignores text beyond MAX_FIELD_LENGTH, however repetitive the text before it is", () => {
    const unitArbitrary = fc.string({
      unit: fc.constantFrom(...TOKENS),
      minLength: 1,
      maxLength: 4,
    });
    fc.assert(
      fc.property(unitArbitrary, unit => {
        const html = `${unit.repeat(MAX_FIELD_LENGTH)}<p>Distance: 77.7 miles</p>`;

        expect(parseStatedLength([html])).not.toBe(77.7);
      }),
      { numRuns: 30 },
    );
  });
});
