import CheapRuler from "cheap-ruler";
import fc from "fast-check";
import { joinSegments, MAX_GAP_METERS, MAX_SEGMENT_COUNT } from "./joinSegments";

const ruler = new CheapRuler(0, "meters");

/** Returns a line through points that are given in meters east and north of 0° N, 0° E. */
const createLine = (...points) => points.map(([x, y]) => ruler.offset([0, 0], x, y));
const getRouteMeters = route => route.reduce((sum, line) => sum + ruler.lineDistance(line), 0);
const getGapsMeters = route =>
  route.slice(1).map((line, index) => ruler.distance(route[index].at(-1), line[0]));

it("orders and orients segments end to start", () => {
  const route = joinSegments([
    createLine([0, 0], [500, 0]),
    createLine([1000, 0], [1500, 0]),
    createLine([1000, 0], [500, 0]),
  ]);

  expect(getGapsMeters(route)).toEqual([0, 0]);
});

it("bridges a small gap", () => {
  expect(joinSegments([createLine([0, 0], [500, 0]), createLine([580, 0], [900, 0])])).toHaveLength(
    2,
  );
});

it("keeps only the longer side of a gap above MAX_GAP_METERS", () => {
  const route = joinSegments([createLine([0, 0], [300, 0]), createLine([400, 0], [1000, 0])]);

  expect(getRouteMeters(route)).toBeCloseTo(600);
});

it("omits the shortest branch of a fork", () => {
  const route = joinSegments([
    createLine([500, 0], [500, 200]),
    createLine([0, 0], [500, 0]),
    createLine([500, 0], [1200, 0]),
  ]);

  expect(getRouteMeters(route)).toBeCloseTo(1200);
});

it("traverses a loop and its approach in full", () => {
  const route = joinSegments([
    createLine([-300, 0], [0, 0]),
    createLine([0, 0], [500, 0]),
    createLine([0, 0], [0, 500]),
    createLine([500, 0], [500, 500]),
    createLine([0, 500], [500, 500]),
  ]);

  expect(getRouteMeters(route)).toBeCloseTo(2300);
});

it("keeps segments that are shorter than MAX_GAP_METERS", () => {
  const lines = Array.from({ length: 50 }, (_, index) =>
    createLine([index * 10, 0], [index * 10 + 10, 0]),
  );

  expect(joinSegments(lines)).toHaveLength(50);
});

it("ignores segments beyond MAX_SEGMENT_COUNT", () => {
  const lines = Array.from({ length: MAX_SEGMENT_COUNT + 10 }, (_, index) =>
    createLine([index * 10, 0], [index * 10 + 10, 0]),
  );

  expect(joinSegments(lines)).toHaveLength(MAX_SEGMENT_COUNT);
});

it("joins two of MAX_SEGMENT_COUNT segments that all start at one point", () => {
  const lines = Array.from({ length: MAX_SEGMENT_COUNT }, (_, index) =>
    createLine([0, 0], [1000, index * 200]),
  );

  expect(joinSegments(lines)).toHaveLength(2);
});

describe("any input", () => {
  const metersArbitrary = fc.integer({ min: 0, max: 600 });
  const denseLinesArbitrary = fc.array(
    fc
      .array(fc.tuple(metersArbitrary, metersArbitrary), { minLength: 1, maxLength: 4 })
      .map(points => createLine(...points)),
    { maxLength: 60, size: "max" },
  );

  it("never joins across more than MAX_GAP_METERS", () => {
    fc.assert(
      fc.property(denseLinesArbitrary, lines => {
        expect(Math.max(...getGapsMeters(joinSegments(lines)))).toBeLessThan(MAX_GAP_METERS + 0.01);
      }),
      { numRuns: 500 },
    );
  });

  it("returns a route at least as long as the longest line and at most as long as all", () => {
    fc.assert(
      fc.property(denseLinesArbitrary, lines => {
        const routeMeters = getRouteMeters(joinSegments(lines));

        expect(routeMeters + 0.01).toBeGreaterThan(
          Math.max(...lines.map(line => ruler.lineDistance(line))),
        );
        expect(routeMeters - 0.01).toBeLessThan(getRouteMeters(lines));
      }),
    );
  });

  it("restores a line from its pieces in any order and direction", () => {
    const pieceArbitrary = fc.record({ sortKey: fc.integer(), isReversed: fc.boolean() });
    fc.assert(
      fc.property(fc.array(pieceArbitrary, { maxLength: 100, size: "max" }), pieces => {
        const lines = pieces
          .map(({ sortKey, isReversed }, index) => {
            const line = createLine([index * 40, 0], [index * 40 + 40, 0]);
            return { sortKey, line: isReversed ? line.reverse() : line };
          })
          .sort((first, second) => first.sortKey - second.sortKey)
          .map(piece => piece.line);

        expect(joinSegments(lines)).toHaveLength(pieces.length);
      }),
    );
  });

  it("accepts any numbers as coordinates, including NaN and Infinity", () => {
    const lineArbitrary = fc.array(fc.tuple(fc.double(), fc.double()), { maxLength: 5 });
    fc.assert(
      fc.property(fc.array(lineArbitrary, { maxLength: 100, size: "max" }), lines => {
        expect(joinSegments(lines).length).toBeLessThanOrEqual(lines.length);
      }),
    );
  });
});
