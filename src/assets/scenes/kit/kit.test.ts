import { containsPoint, getBounds } from "./geometry";
import { clipAbove, clipBelow, clipLeft, drawBoxes, drawPath } from ".";

describe("drawPath", () => {
  it("names the malformed pair", () => {
    expect(() => drawPath("0,0 10 20,20")).toThrow('Expected an "x,y" pair, received "10"');
  });

  it("follows a quadratic curve", () => {
    expect(getBounds(drawPath("0,0 Q50,100 100,0")).bottom).toBeCloseTo(50, 0);
  });

  it("roughens a shared edge identically in both directions", () => {
    const [forward] = drawPath("10,10 90,60", 1);
    const [backward] = drawPath("90,60 10,10", 1);

    expect(forward.length).toBeGreaterThan(2);
    expect([...backward].reverse()).toEqual(forward);
  });
});

describe("clipping", () => {
  const square = drawBoxes("0,0,100");

  it("follows the vertices of the clip line", () => {
    const cap = clipAbove(square, "0,20 50,80 100,20");

    expect(containsPoint(cap, [50, 70])).toBe(true);
    expect(containsPoint(cap, [10, 70])).toBe(false);
  });

  it("keeps the left side of a vertical line", () => {
    expect(getBounds(clipLeft(square, "30,0 30,100"))).toEqual({
      left: 0,
      top: 0,
      right: 30,
      bottom: 100,
    });
  });

  it("returns separate polygons for the legs of an arch", () => {
    const arch = drawPath("0,100 0,0 100,0 100,100 70,100 70,30 30,30 30,100");

    expect(clipBelow(arch, "0,50 100,50")).toHaveLength(2);
  });
});
