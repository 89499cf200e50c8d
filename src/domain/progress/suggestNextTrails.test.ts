import { getFiveMileTrail } from "../../../dev/scenarios/sampleTrails";
import { createHistory } from "../../../test/support/createHistory";
import { suggestNextTrails } from "./suggestNextTrails";
import { summarizeHistory } from "./summarizeHistory";

const finishedTrail = getFiveMileTrail();
const createTrail = (id, overrides = {}) => ({ ...finishedTrail, id, ...overrides });

function suggestIds(catalogTrails, otherHikes = []) {
  const hikes = [...otherHikes, { trail: finishedTrail, plannedMin: 120 }];
  const summary = summarizeHistory(createHistory(hikes));
  return suggestNextTrails({ finishedTrail, catalogTrails, summary, plannedMin: 25 }).map(
    ({ id }) => id,
  );
}

it("omits finished trails", () => {
  expect(suggestIds([finishedTrail, createTrail("new")])).toEqual(["new"]);
});

it("puts a trail that is underway first", () => {
  const underwayTrail = createTrail("underway", { parkId: "zion" });

  expect(suggestIds([createTrail("new"), underwayTrail], [{ trail: underwayTrail }])).toEqual([
    "underway",
    "new",
  ]);
});

it("prefers the park of the finished trail", () => {
  expect(suggestIds([createTrail("far", { parkId: "zion" }), createTrail("near")])).toEqual([
    "near",
    "far",
  ]);
});

it("keeps the three lengths nearest to three sessions", () => {
  const trails = [0.3, 2, 3, 4, 40].map(lengthMiles =>
    createTrail(`${lengthMiles}`, { lengthMiles }),
  );

  expect(suggestIds(trails)).toEqual(["3", "4", "2"]);
});
