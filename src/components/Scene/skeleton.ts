import type { Point } from "../../types/scene";

/** In points from the ground under the hiker; `angle` is in radians, clockwise. */
interface Joint {
  x: number;
  y: number;
  angle: number;
}

export const THIGH_LENGTH = 12;
export const SHIN_LENGTH = 11;
export const UPPER_ARM_LENGTH = 8;
export const FOREARM_LENGTH = 8;
export const WALK_CYCLE_MS = 1600;

const STEP_LENGTH = 16;
const ANKLE_Y = -2.6;
const SHOULDER_DISTANCE = 13.5;

/** The speed at which the ground must scroll for the feet not to slide. */
export const WALK_SPEED_PT_PER_SEC = (2 * STEP_LENGTH) / (WALK_CYCLE_MS / 1000);

function interpolate(from: number, to: number, ratio: number): number {
  "worklet";
  return from + (to - from) * ratio;
}

/** Returns the rotation that points a bone, drawn downward, from `from` to `to`. */
function getBoneAngle(from: Point, to: Point): number {
  "worklet";
  return Math.atan2(from[0] - to[0], to[1] - from[1]);
}

/** Two-bone inverse kinematics. `bend` is -1 for a knee and 1 for an elbow. */
function solveLimb(root: Point, end: Point, upper: number, lower: number, bend: number) {
  "worklet";
  const reach = Math.min(Math.hypot(end[0] - root[0], end[1] - root[1]), upper + lower - 0.01);
  const cosine = (upper * upper + reach * reach - lower * lower) / (2 * upper * reach);
  const angle = getBoneAngle(root, end) + bend * Math.acos(cosine);
  const middle: Point = [root[0] - Math.sin(angle) * upper, root[1] + Math.cos(angle) * upper];
  return {
    upper: { x: root[0], y: root[1], angle },
    lower: { x: middle[0], y: middle[1], angle: getBoneAngle(middle, end) },
  };
}

/** A foot is planted for the first half of its cycle and swings forward in the second. */
function getStep(phase: number): Joint {
  "worklet";
  const cycle = phase % 1;
  if (cycle < 0.5) {
    const heelStrike = Math.max(0, 1 - cycle * 10);
    const toeOff = Math.max(0, cycle * 8 - 3);
    return {
      x: STEP_LENGTH * (0.5 - cycle * 2),
      y: -toeOff * 2,
      angle: toeOff * 0.55 - heelStrike * 0.3,
    };
  }
  const swing = cycle * 2 - 1;
  return {
    x: (-STEP_LENGTH / 2) * Math.cos(swing * Math.PI),
    y: -2 * (1 - swing) - 2.4 * Math.sin(swing * Math.PI),
    angle: interpolate(0.55, -0.3, swing * swing),
  };
}

/** Returns every joint at `phase` of the walk cycle. `stride` is 0 when standing, 1 when walking. */
export function getSkeleton(phase: number, stride: number, isSeated: boolean) {
  "worklet";
  const walkingHipY = -24.9 + 0.6 * Math.cos(phase * 4 * Math.PI);
  const hip: Point = isSeated ? [-5, -13] : [0, interpolate(-25.5, walkingHipY, stride)];
  const lean = isSeated ? 0.04 : interpolate(0.03, 0.12, stride);
  const shoulder: Point = [
    hip[0] + Math.sin(lean) * SHOULDER_DISTANCE,
    hip[1] - Math.cos(lean) * SHOULDER_DISTANCE,
  ];
  const solveLeg = (step: Joint, restingX: number) => {
    const x = interpolate(restingX, step.x, stride);
    const y = ANKLE_Y + step.y * stride;
    const boot = { x, y, angle: step.angle * stride };
    return { ...solveLimb(hip, [x, y], THIGH_LENGTH, SHIN_LENGTH, -1), boot };
  };
  const farStep = getStep(phase + 0.5);
  const nearLeg = solveLeg(getStep(phase), isSeated ? 6 : 2);
  const farLeg = solveLeg(farStep, isSeated ? 11 : -3);
  // The pole is planted together with the opposite foot.
  const swing = -Math.cos(phase * 2 * Math.PI) * stride;
  const hand: Point = isSeated
    ? [shoulder[0] + 14, shoulder[1] + 1]
    : [shoulder[0] + 10.5 + swing * 2.4, shoulder[1] + 7 + farStep.y * stride * 0.4];
  const poleTip: Point = [interpolate(isSeated ? 24 : 14, 12 + farStep.x, stride), 0];
  const arm = solveLimb(shoulder, hand, UPPER_ARM_LENGTH, FOREARM_LENGTH, 1);
  return {
    torso: { x: hip[0], y: hip[1], angle: lean },
    nearThigh: nearLeg.upper,
    nearShin: nearLeg.lower,
    nearBoot: nearLeg.boot,
    farThigh: farLeg.upper,
    farShin: farLeg.lower,
    farBoot: farLeg.boot,
    upperArm: arm.upper,
    forearm: arm.lower,
    pole: { x: hand[0], y: hand[1], angle: getBoneAngle(hand, poleTip) },
  };
}

export type Skeleton = ReturnType<typeof getSkeleton>;
