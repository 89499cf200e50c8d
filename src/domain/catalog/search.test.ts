import { createSampleCatalog } from "../../../dev/scenarios/createSampleCatalog";
import { searchParks } from "./search";

const { parks } = createSampleCatalog(0, []).parkList;
const UTAH_PARK_IDS = ["arch", "brca", "cany", "care", "zion"];

it.each([
  ["haleakala", ["hale"]],
  ["hawaii volcanoes", ["havo"]],
  ["Hawai'i", ["hale", "havo"]],
  ["st. elias", ["wrst"]],
  ["saint elias", ["wrst"]],
  ["mt. rainier", ["mora"]],
  ["  YELLOW  stone ", ["yell"]],
  ["zion national park", ["zion"]],
  ["canyon AZ", ["grca"]],
  ["utah", UTAH_PARK_IDS],
  ["UT", UTAH_PARK_IDS],
  ["wyoming", ["grte", "yell"]],
  ["gettysburg", []],
  ["富士山", []],
])("finds %j", (query, expectedIds) => {
  expect(searchParks(parks, query).map(park => park.id)).toEqual(expectedIds);
});

it("puts a state's parks before names that start with its code", () => {
  expect(
    searchParks(parks, "me")
      .map(park => park.id)
      .slice(0, 1),
  ).toEqual(["acad"]);
});

it("returns all parks for a blank query", () => {
  expect(searchParks(parks, " ")).toEqual(parks);
});
