import { getTrailKey, formatMappedName, formatHikeTitle } from "./trailNames";

it.each([
  ["  CEDAR RIVER  TRAIL ", "Cedar River Trail"],
  ["HALL OF O'NEIL'S FERNS TRAI", "Hall of O'Neil's Ferns Trail"],
  ["Bright Angel", "Bright Angel Trail"],
  ["Ocean Path", "Ocean Path"],
  ["Knob Mtn Tr", "Knob Mountain Trail"],
  ["Mt. Healy Loop", "Mount Healy Loop"],
  ["Pine River, Lower", "Lower Pine River Trail"],
  ["Lava Trail (unmaintained)", "Lava Trail"],
  ["FTRL-Cedar Sink Front Country Trail", "Cedar Sink Trail"],
  ["NK Old Highway", "Old Highway"],
  ["Bypass Trail TN", "Bypass Trail"],
  ["Silver Falls-4R2", "Silver Falls Trail"],
  ["Mount Pine Trail Trail", "Mount Pine Trail"],
  ["LIttle Mcbride Cutofff Trail", "Little McBride Cutoff Trail"],
  ["Mine Road extension", "Mine Road Extension"],
  [" ", ""],
])("formats the mapped name %j as %j", (rawName, expectedName) => {
  expect(formatMappedName(rawName)).toBe(expectedName);
});

it.each([
  ["Hike the Pine Trail", "Pine Trail"],
  ["Take a Short Hike to Vista Peak", "Vista Peak"],
  ["Four Mile Trailhead at Glacier Point", "Four Mile Trail"],
  ["Hike Ocean Path with the Park Bus", "Ocean Path"],
  ["Riverside Walk", "Riverside Walk"],
  ["Ranch Hike", "Ranch"],
  ["Old Mill Self Guided Walk", "Old Mill Trail"],
])("formats the title %j as %j", (title, expectedName) => {
  expect(formatHikeTitle(title)).toBe(expectedName);
});

it("gives one key to names that differ in case, accents, punctuation and the word Trail", () => {
  expect(getTrailKey("The Kaʻū Devil's Trail")).toBe(getTrailKey("KAU DEVILS"));
});
