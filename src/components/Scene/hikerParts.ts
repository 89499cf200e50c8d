import type { ViewStyle } from "react-native";
import {
  FOREARM_LENGTH,
  SHIN_LENGTH,
  type Skeleton,
  THIGH_LENGTH,
  UPPER_ARM_LENGTH,
} from "./skeleton";

const SKIN = "#E9B98F";
const CANVAS = "#F6F1E7";
const CANVAS_SHADE = "#B9B4A8";
const JACKET = "#13B3AC";
const SLEEVE = "#4FE0D2";
const PACK = "#F2A33C";
const BEDROLL = "#D9702E";

/** `radii` run clockwise from the top left corner. */
function createPart(
  backgroundColor: string,
  [left, top, width, height]: [number, number, number, number],
  radii: number[] = [],
): ViewStyle {
  const radius = Math.min(width, height) / 2;
  return {
    position: "absolute",
    left,
    top,
    width,
    height,
    backgroundColor,
    borderTopLeftRadius: radii[0] ?? radius,
    borderTopRightRadius: radii[1] ?? radius,
    borderBottomRightRadius: radii[2] ?? radius,
    borderBottomLeftRadius: radii[3] ?? radius,
  };
}

function createLimb(color: string, width: number, length: number): ViewStyle {
  return createPart(color, [-width / 2, -width / 2, width, length + width]);
}

function createBoot(color: string): ViewStyle[] {
  return [
    createPart(color, [-2.2, -2, 4.4, 4], [1, 1, 0, 0]),
    createPart(color, [-2.2, -0.4, 7.4, 3], [0, 2.4, 0.6, 0.6]),
  ];
}

/** The views attached to each joint, in drawing order and relative to that joint. */
export const HIKER_PARTS: [keyof Skeleton, ViewStyle[]][] = [
  ["farShin", [createLimb(CANVAS_SHADE, 3.8, SHIN_LENGTH - 1)]],
  ["farThigh", [createLimb(CANVAS_SHADE, 4.8, THIGH_LENGTH - 0.6)]],
  ["farBoot", createBoot("#96552B")],
  ["nearShin", [createLimb(CANVAS, 4, SHIN_LENGTH - 1)]],
  ["nearThigh", [createLimb(CANVAS, 5.2, THIGH_LENGTH - 0.7)]],
  ["nearBoot", createBoot("#C9793A")],
  [
    "torso",
    [
      createPart(BEDROLL, [-14, -10, 5, 7.5], [2, 0, 0, 2]),
      createPart(PACK, [-12, -18, 9.5, 17.5], [3.5, 2, 2, 4]),
      createPart(BEDROLL, [-13, -22.4, 10.5, 5.6]),
      createPart(CANVAS, [-8.6, -22.4, 1.1, 9]),
      createPart(SKIN, [-0.8, -20, 3, 5]),
      createPart(JACKET, [-4.2, -17, 8.8, 18.4], [4, 4.4, 2, 2]),
      createPart("#0B7F7B", [-4.2, -2.6, 8.8, 1.5], [0, 0, 0, 0]),
      createPart("#6B4226", [-3.2, -25, 5, 6]),
      createPart(SKIN, [-1.6, -25.4, 6.8, 7.6]),
      createPart(CANVAS, [-2.8, -29.4, 7.8, 5], [3.4, 3.4, 0, 0]),
      createPart(BEDROLL, [-2.8, -26.1, 7.8, 1.2], [0, 0, 0, 0]),
      createPart(CANVAS, [-5.6, -25, 14.4, 1.5]),
    ],
  ],
  ["pole", [createPart(CANVAS, [-0.55, -3.5, 1.1, 34])]],
  ["upperArm", [createLimb(SLEEVE, 3.8, UPPER_ARM_LENGTH - 0.3)]],
  [
    "forearm",
    [
      createPart(SKIN, [-1.6, FOREARM_LENGTH - 1.8, 3.2, 3.4]),
      createLimb(SLEEVE, 3.2, FOREARM_LENGTH - 3),
    ],
  ],
];

/** The boulder on which the resting hiker sits, and the flag that marks the destination. */
export const DESTINATION_PARTS: ViewStyle[] = [
  createPart("#4A5B5E", [-18, -11, 20, 11], [8, 5, 1, 1]),
  createPart("#37474A", [-23, -5, 10, 5], [4, 4, 1, 1]),
  createPart(CANVAS, [35.3, -52, 1.4, 46]),
  createPart("#F2B84B", [36.7, -51, 10, 10], [0, 2, 0, 0]),
  createPart("#DE9A2E", [44.7, -48.6, 9, 10], [0, 0, 0, 2]),
  createPart("#37474A", [28, -5, 16, 5], [3, 3, 1, 1]),
  createPart("#4A5B5E", [31, -9, 10, 4.4]),
];
