import { getIllustratedParkIds, getScene } from "./getScene";
import { createNeutralScene } from "./neutral";

it.each(["zzzz", "", "constructor"])("returns the neutral scene for the unknown id %p", parkId => {
  expect(getScene(parkId)).toEqual(createNeutralScene());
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
