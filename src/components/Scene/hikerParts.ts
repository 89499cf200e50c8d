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
const CONTOUR = "#14262B";
const CONTOUR_WIDTH = 0.6;

/** `radii` run clockwise from the top left corner. */
function createPart(
  backgroundColor: string,
  [left, top, width, height]: [number, number, number, number],
  radii: number[] = [],
) {
  const radius = Math.min(width, height) / 2;
  return {
    position: "absolute" as const,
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

type Part = ReturnType<typeof createPart>;

/** Returns a dark, slightly larger copy of `part`. Unlike a shadow, it needs no offscreen pass. */
function createContour(part: Part): Part {
  const growth = 2 * CONTOUR_WIDTH;
  return createPart(
    CONTOUR,
    [
      part.left - CONTOUR_WIDTH,
      part.top - CONTOUR_WIDTH,
      part.width + growth,
      part.height + growth,
    ],
    [
      part.borderTopLeftRadius,
      part.borderTopRightRadius,
      part.borderBottomRightRadius,
      part.borderBottomLeftRadius,
    ].map(radius => radius + CONTOUR_WIDTH),
  );
}

function createLimb(color: string, width: number, length: number): Part {
  return createPart(color, [-width / 2, -width / 2, width, length + width]);
}

function createBoot(color: string): Part[] {
  return [
    createPart(color, [-2.2, -2, 4.4, 4], [1, 1, 0, 0]),
    createPart(color, [-2.2, -0.4, 7.4, 3], [0, 2.4, 0.6, 0.6]),
  ];
}

/** The views attached to each joint, in drawing order and relative to that joint. */
const FIGURE_PARTS: [keyof Skeleton, Part[]][] = [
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
  ["pole", [createPart("#D9A566", [-0.5, -3.5, 1, 34])]],
  ["upperArm", [createLimb(SLEEVE, 3.8, UPPER_ARM_LENGTH - 0.3)]],
  [
    "forearm",
    [
      createPart(SKIN, [-1.6, FOREARM_LENGTH - 1.8, 3.2, 3.4]),
      createLimb(SLEEVE, 3.2, FOREARM_LENGTH - 3),
    ],
  ],
];

/** A dark contour, drawn first, keeps the pale figure visible on snow and sand. */
export const HIKER_PARTS = [
  ...FIGURE_PARTS.map(([jointName, parts]) => ({ jointName, parts: parts.map(createContour) })),
  ...FIGURE_PARTS.map(([jointName, parts]) => ({ jointName, parts })),
];

/** The boulder on which the resting hiker sits, and the flag that marks the destination. */
const SUMMIT_PARTS = [
  createPart("#4A5B5E", [-18, -11, 20, 11], [8, 5, 1, 1]),
  createPart("#37474A", [-23, -5, 10, 5], [4, 4, 1, 1]),
  createPart(CANVAS, [38.3, -52, 1.4, 46]),
  createPart("#F2B84B", [39.7, -51, 10, 10], [0, 2, 0, 0]),
  createPart("#DE9A2E", [47.7, -48.6, 9, 10], [0, 0, 0, 2]),
  createPart("#37474A", [31, -5, 16, 5], [3, 3, 1, 1]),
  createPart("#4A5B5E", [34, -9, 10, 4.4]),
];

export const DESTINATION_PARTS = [...SUMMIT_PARTS.map(createContour), ...SUMMIT_PARTS];
