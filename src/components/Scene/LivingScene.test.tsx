import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { getAnimatedStyle } from "react-native-reanimated";
import { MotionContext } from "../../theme/MotionContext";
import { LivingScene } from "./LivingScene";

const FULL_MOTION = { isReduced: false, canLoop: true };

function createScene({ motion = FULL_MOTION, pose = "walking" } = {}) {
  return (
    <MotionContext value={motion}>
      <LivingScene parkId="yose" height={500} pose={pose} />
    </MotionContext>
  );
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

/** Returns whether the clouds, the bank and the trail move during the next second. */
function getMovingStrips() {
  const getOffsets = () =>
    screen
      .getAllByTestId("scene-strip")
      .map(strip => getAnimatedStyle(strip).transform[0].translateX);
  advanceTime(100);
  const initialOffsets = getOffsets();
  advanceTime(1000);
  return getOffsets().map((offset, index) => offset !== initialOffsets[index]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("moves the hiker, the clouds and the near layers while walking", () => {
  render(createScene());

  expect(screen.getByTestId("hiker-walking")).toBeTruthy();
  expect(getMovingStrips()).toEqual([true, true, true]);
});

it.each(["standing", "resting"])("moves only the clouds while %s", pose => {
  render(createScene({ pose }));

  expect(screen.getByTestId("hiker-static")).toBeTruthy();
  expect(getMovingStrips()).toEqual([true, false, false]);
});

it("moves nothing under Reduce Motion", () => {
  render(createScene({ motion: { isReduced: true, canLoop: false } }));

  expect(screen.getByTestId("hiker-static")).toBeTruthy();
  expect(getMovingStrips()).toEqual([false, false, false]);
});

it("stops every loop when the app becomes inactive", () => {
  render(createScene());
  advanceTime(500);

  screen.rerender(createScene({ motion: { isReduced: false, canLoop: false } }));

  expect(getMovingStrips()).toEqual([false, false, false]);
});

it("animates without a React render", () => {
  const onRender = jest.fn();
  render(
    <Profiler id="scene" onRender={onRender}>
      {createScene()}
    </Profiler>,
  );
  onRender.mockClear();

  advanceTime(2000);

  expect(onRender).not.toHaveBeenCalled();
});
