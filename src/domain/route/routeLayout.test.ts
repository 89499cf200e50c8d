import { encode } from "@googlemaps/polyline-codec";
import fc from "fast-check";
import { getDistance, getPointAtFraction, layoutRoute } from "./routeLayout";

const BOX = { width: 340, height: 140, inset: 20 };
const SQUARE_BOX = { width: 140, height: 140, inset: 20 };

function expectPoint(actual, expected) {
  expect(getDistance(actual, expected)).toBeLessThan(0.5);
}

describe("layoutRoute", () => {
  it.each([
    ["north", [37.1, -119]],
    ["south", [36.9, -119]],
    ["west", [37, -119.1]],
  ])("draws a route that heads %s from left to right at full width", (_, destination) => {
    const { points } = layoutRoute(encode([[37, -119], destination]), BOX);

    expect(points.map(point => Math.round(point.x))).toEqual([20, 320]);
  });

  it("draws a degree of longitude half as long as a degree of latitude at 60 degrees north", () => {
    const { fractions } = layoutRoute(
      encode([
        [60, -150],
        [60, -149.8],
        [60.1, -149.8],
      ]),
      BOX,
    );

    expect(fractions[1]).toBeCloseTo(0.5);
  });

  it.each([1, -1])("keeps a left turn a left turn for heading sign %i", sign => {
    const route = encode([
      [0, 0],
      [0, sign * 0.1],
      [sign * 0.05, sign * 0.1],
    ]);
    const [start, corner, end] = layoutRoute(route, BOX).points;

    const crossProduct =
      (corner.x - start.x) * (end.y - corner.y) - (corner.y - start.y) * (end.x - corner.x);
    expect(crossProduct).toBeLessThan(0);
  });

  it("draws a straight route along the diagonal of a square box", () => {
    const { length } = layoutRoute(
      encode([
        [0, 0],
        [0, 0.1],
      ]),
      SQUARE_BOX,
    );

    expect(length).toBeCloseTo(100 * Math.SQRT2);
  });

  it.each([
    ["no points", []],
    ["one point", [[37, -119]]],
    [
      "identical points",
      [
        [37, -119],
        [37, -119],
      ],
    ],
  ])("returns a full-width schematic line for %s", (_, coordinates) => {
    const { isSchematic, points } = layoutRoute(encode(coordinates), BOX);

    expect([isSchematic, points[0].x, points.at(-1).x]).toEqual([true, 20, 320]);
  });

  it("keeps every position of any route inside the inset", () => {
    const offset = fc.integer({ min: 0, max: 20 }).map(value => value / 1000);
    const route = fc.array(fc.tuple(offset, offset), { maxLength: 30 }).map(path => encode(path));

    fc.assert(
      fc.property(route, fc.double({ min: 0, max: 1, noNaN: true }), (encodedRoute, fraction) => {
        const { x, y } = getPointAtFraction(layoutRoute(encodedRoute, BOX), fraction);

        expect(Math.abs(x - 170)).toBeLessThan(150.01);
        expect(Math.abs(y - 70)).toBeLessThan(50.01);
      }),
    );
  });
});

describe("getPointAtFraction", () => {
  const layout = layoutRoute(
    encode([
      [0, 0],
      [0, 0.3],
      [0.1, 0.3],
    ]),
    BOX,
  );
  const [start, corner, end] = layout.points;

  it("measures the fraction by length, not by point index", () => {
    expectPoint(getPointAtFraction(layout, 0.75), corner);
  });

  it("interpolates within a segment", () => {
    const expected = { x: (corner.x + end.x) / 2, y: (corner.y + end.y) / 2 };

    expectPoint(getPointAtFraction(layout, 0.875), expected);
  });

  it("clamps the fraction to the range 0 to 1", () => {
    expectPoint(getPointAtFraction(layout, -1), start);
    expectPoint(getPointAtFraction(layout, 2), end);
  });
});
