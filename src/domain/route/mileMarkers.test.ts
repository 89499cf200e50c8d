import { encode } from "@googlemaps/polyline-codec";
import { getMileMarkers } from "./mileMarkers";
import { layoutRoute } from "./routeLayout";

const BOX = { width: 340, height: 140, inset: 20 };
const MIN_DISTANCE = 20;
const straightLayout = layoutRoute(
  encode([
    [0, 0],
    [0, 0.1],
  ]),
  BOX,
);

function getMiles(layout, lengthMiles) {
  return getMileMarkers(layout, lengthMiles, MIN_DISTANCE).map(marker => marker.mile);
}

it("positions a marker at its fraction of lengthMiles", () => {
  const markers = getMileMarkers(straightLayout, 3, MIN_DISTANCE);

  expect(markers.map(marker => Math.round(marker.x))).toEqual([120, 220]);
});

it.each([
  [0.8, []],
  [5, [1, 2, 3, 4]],
  [12, [2, 4, 6, 8, 10]],
  [93, [20, 40, 60, 80]],
])("marks a trail of %f miles at %j", (lengthMiles, expectedMiles) => {
  expect(getMiles(straightLayout, lengthMiles)).toEqual(expectedMiles);
});

it("omits a marker that would overlap the destination", () => {
  expect(getMiles(straightLayout, 3.1)).toEqual([1, 2]);
});

it("omits markers that would overlap earlier ones on an out-and-back route", () => {
  const layout = layoutRoute(
    encode([
      [0, 0],
      [0, 0.1],
      [0, 0],
    ]),
    BOX,
  );

  expect(getMiles(layout, 6)).toEqual([1, 2, 3]);
});
