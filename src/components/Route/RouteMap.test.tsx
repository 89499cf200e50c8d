import { encode } from "@googlemaps/polyline-codec";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { MotionContext } from "../../theme/MotionContext";
import { RouteMap } from "./RouteMap";

const STRAIGHT_ROUTE = encode([
  [0, 0],
  [0, 0.1],
]);
const FULL_MOTION = { isReduced: false, canLoop: true };
const REDUCED_MOTION = { isReduced: true, canLoop: false };
const HIDDEN = { includeHiddenElements: true };

/** Renders a map whose route runs from x = 20 to x = 320, and returns a setter of `progress`. */
function renderMap({ motion = FULL_MOTION, encodedRoute = STRAIGHT_ROUTE, progress = 0 } = {}) {
  const createElement = value => (
    <MotionContext value={motion}>
      <RouteMap encodedRoute={encodedRoute} lengthMiles={5} progress={value} />
    </MotionContext>
  );
  render(createElement(progress));
  fireEvent(screen.getByRole("img"), "layout", {
    nativeEvent: { layout: { x: 0, y: 0, width: 340, height: 50 } },
  });
  return value => screen.rerender(createElement(value));
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function getTransform(testId) {
  return getAnimatedStyle(screen.getByTestId(testId, HIDDEN)).transform[0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("never labels an unfinished trail as 100% walked", () => {
  renderMap({ progress: 0.999 });

  expect(screen.getByRole("img", { name: "Route map, 99% of the trail walked" })).toBeOnTheScreen();
});

it("captions the line of an unmapped trail as schematic", () => {
  renderMap({ encodedRoute: "" });

  expect(screen.getByText("Schematic route", HIDDEN)).toBeOnTheScreen();
});

it("animates the marker to a new progress", () => {
  renderMap()(0.5);

  advanceTime(100);
  expect(getTransform("hiker-marker").translateX).toBeLessThan(100);
  advanceTime(1000);
  expect(getTransform("hiker-marker").translateX).toBeCloseTo(170);
});

it("positions the marker without animation under Reduce Motion", () => {
  renderMap({ motion: REDUCED_MOTION })(0.5);

  advanceTime(50);

  expect(getTransform("hiker-marker").translateX).toBeCloseTo(170);
});

it.each([true, false])("pulses the halo only if canLoop is true (canLoop %s)", canLoop => {
  renderMap({ motion: { isReduced: false, canLoop } });

  advanceTime(1000);

  expect(getTransform("hiker-halo").scale < 1).toBe(canLoop);
});
