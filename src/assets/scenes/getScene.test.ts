import { getIllustratedParkIds, getScene } from "./getScene";
import { createNeutralScene } from "./neutral";

it.each(["zzzz", "", "constructor"])("returns the neutral scene for the unknown id %p", parkId => {
  expect(getScene(parkId)).toEqual(createNeutralScene());
});

it("has a scene for each of the 64 parks", () => {
  expect(getIllustratedParkIds()).toHaveLength(64);
});

it("builds a scene once", () => {
  expect(getScene("yose")).toBe(getScene("yose"));
});

it("gives every park its own sky", () => {
  const parkIds = getIllustratedParkIds();

  expect(new Set(parkIds.map(parkId => getScene(parkId).sky.join())).size).toBe(parkIds.length);
});

it.each(getIllustratedParkIds())("draws every layer of %s with finite coordinates", parkId => {
  const invalidIndexes = getScene(parkId).layers.flatMap(({ shape }, index) =>
    shape.length > 0 && shape.flat(2).every(Number.isFinite) ? [] : [index],
  );

  expect(invalidIndexes).toEqual([]);
});

it.each(getIllustratedParkIds())("ends every gradient of %s below its start", parkId => {
  const invalidIndexes = getScene(parkId).layers.flatMap(({ paint }, index) =>
    paint.kind === "vertical" && paint.stops[1].y <= paint.stops[0].y ? [index] : [],
  );

  expect(invalidIndexes).toEqual([]);
});
