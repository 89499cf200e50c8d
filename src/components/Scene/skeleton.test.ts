import { getSkeleton, WALK_CYCLE_MS, WALK_SPEED_PT_PER_SEC } from "./skeleton";

it("moves a planted foot at the speed of the ground", () => {
  const distance = getSkeleton(0.1, 1, false).nearBoot.x - getSkeleton(0.3, 1, false).nearBoot.x;

  expect(distance / ((0.2 * WALK_CYCLE_MS) / 1000)).toBeCloseTo(WALK_SPEED_PT_PER_SEC);
});

it("moves every joint continuously through the walk cycle", () => {
  const jumps = Array.from({ length: 201 }, (_, index) => {
    const next = getSkeleton((index + 1) / 200, 1, false);
    return Object.entries(getSkeleton(index / 200, 1, false)).map(([name, joint]) =>
      Math.hypot(next[name].x - joint.x, next[name].y - joint.y),
    );
  });

  expect(Math.max(...jumps.flat())).toBeLessThan(1);
});
