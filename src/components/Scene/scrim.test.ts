import { getIllustratedParkIds, getScene } from "../../assets/scenes/getScene";
import { containsPoint, getBounds } from "../../assets/scenes/kit/geometry";
import { compositeColors, getOpacity, getPaintColor, getWhiteContrast } from "./colors";
import { composeBackdrop } from "./composition";
import { STAR_LAYER } from "./sky";

const COLUMN_COUNT = 25;
const ROW_COUNT = 10;

/** Rasterizes the overlay area on a grid and returns the lowest contrast of white text. */
function getMinContrast(scene, frame) {
  const { viewBox, sky, clouds, land } = composeBackdrop(scene, frame);
  const overlayHeight = (frame.overlayHeight * viewBox.width) / frame.width;
  const layers = [...sky, ...clouds, ...land].filter(
    layer => layer !== STAR_LAYER && getBounds(layer.shape).top <= viewBox.y + overlayHeight,
  );
  const contrasts = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => {
    const x = (((index % COLUMN_COUNT) + 0.5) / COLUMN_COUNT) * viewBox.width;
    const y = viewBox.y + ((Math.floor(index / COLUMN_COUNT) + 1) / ROW_COUNT) * overlayHeight;
    const color = layers
      .filter(layer => containsPoint(layer.shape, [x, y]))
      .reduce(
        (below, layer) => compositeColors(below, getPaintColor(layer.paint, y, x)),
        "#FFFFFF",
      );
    return getWhiteContrast(color);
  });
  return Math.min(...contrasts);
}

it("computes the WCAG contrast of white on #767676 as 4.54", () => {
  expect(getWhiteContrast("#767676")).toBeCloseTo(4.54, 2);
});

it("leaves the artwork undimmed where the sky is dark enough", () => {
  const { land } = composeBackdrop(getScene("yose"), {
    width: 393,
    height: 420,
    overlayHeight: 120,
  });

  expect(getOpacity(getPaintColor(land.at(-1).paint, 0))).toBe(0);
});

describe.each([...getIllustratedParkIds(), "unknown"])("white text on the scene of %s", parkId => {
  it("has AA contrast in the top 170 pt of a header", () => {
    const contrasts = [
      [440, 200],
      [375, 280],
      [393, 340],
      [440, 400],
      [375, 560],
    ].map(([width, height]) =>
      getMinContrast(getScene(parkId), { width, height, overlayHeight: 170 }),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });

  it("has AA contrast in the top 270 pt of a session", () => {
    const scene = getScene(parkId);
    const contrasts = [
      [375, 360],
      [393, 490],
    ].map(([width, height]) => getMinContrast(scene, { width, height, overlayHeight: 270 }));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
