import { buildParks } from "./buildParks";

function createUnit(parkCode, name, designation = "National Park") {
  const fullName = `${name} ${designation}`.trim();
  return { parkCode, name, fullName, designation, states: "CA", position: [-119, 37] };
}

it("omits units that are not national parks", () => {
  const units = [
    createUnit("gett", "Gettysburg", "National Military Park"),
    createUnit("wotr", "Wolf Trap National Park for the Performing Arts", ""),
  ];

  expect(buildParks(units)).toEqual([]);
});

it("includes Redwood and American Samoa despite their designations", () => {
  const parks = buildParks([
    createUnit("redw", "Redwood", "National and State Parks"),
    createUnit("npsa", "National Park of American Samoa", ""),
  ]);

  expect(parks.map(park => park.name)).toEqual(["American Samoa", "Redwood"]);
});

it("lists seki as two parks with one parkCode", () => {
  expect(
    buildParks([createUnit("seki", "Sequoia & Kings Canyon", "National Parks")]),
  ).toMatchObject([
    { id: "kica", parkCode: "seki", fullName: "Kings Canyon National Park" },
    { id: "sequ", parkCode: "seki", fullName: "Sequoia National Park" },
  ]);
});

it("lists a unit once if two pages contain it", () => {
  expect(buildParks([createUnit("newp", "New"), createUnit("newp", "New")])).toHaveLength(1);
});

it.each([
  ["Gates Of The Arctic", "Gates of the Arctic"],
  ["Wrangell - St Elias", "Wrangell–St. Elias"],
  ["Haleakalā", "Haleakalā"],
])("formats %j as %j", (name, expectedName) => {
  expect(buildParks([createUnit("test", name)])[0].name).toBe(expectedName);
});
