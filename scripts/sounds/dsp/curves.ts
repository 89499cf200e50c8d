import type { Random } from "../../random";
import { getSample, type Curve } from "./signal";

export type Breakpoint = [x: number, y: number];

/** Interpolates linearly between `breakpoints` (ascending in x) and holds the values at both ends. */
export function interpolateBreakpoints(breakpoints: Breakpoint[], x: number): number {
  let previous: Breakpoint | undefined;
  for (const next of breakpoints) {
    if (x < next[0]) {
      if (!previous) return next[1];
      return previous[1] + ((next[1] - previous[1]) * (x - previous[0])) / (next[0] - previous[0]);
    }
    previous = next;
  }
  return previous?.[1] ?? 0;
}

/** Rises from 0 to 1 with no corner as `fraction` goes from 0 to 1. */
export function easeInOut(fraction: number): number {
  const clamped = Math.min(1, Math.max(0, fraction));
  return clamped * clamped * (3 - 2 * clamped);
}

/** Returns an envelope that eases up to 1 at `attackSec` and then decays exponentially. */
export function createAttackDecay(attackSec: number, decaySec: number): Curve {
  return timeSec =>
    timeSec < attackSec
      ? easeInOut(timeSec / attackSec)
      : Math.exp((attackSec - timeSec) / decaySec);
}

/** Returns an envelope that is 1 except for a ramp of `rampSec` at each end. */
export function createGate(durationSec: number, rampSec: number): Curve {
  return timeSec => easeInOut(timeSec / rampSec) * easeInOut((durationSec - timeSec) / rampSec);
}

/** Returns a smooth random curve in about -1 to 1 with `rateHz` knots a second, periodic in `loopSec`. */
export function createDrift(random: Random, loopSec: number, rateHz: number): Curve {
  const knotCount = Math.round(loopSec * rateHz);
  const knots = Float32Array.from({ length: knotCount }, () => random.getUniform(-1, 1));
  const offset = random.getUniform(0, 1);
  return timeSec => {
    const position = (timeSec / loopSec) * knotCount + offset;
    const index = Math.floor(position);
    const start = getSample(knots, index);
    return start + (getSample(knots, index + 1) - start) * easeInOut(position - index);
  };
}
