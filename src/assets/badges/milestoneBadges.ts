import type { Emblem } from "../../types/emblem";
import { drawCircle, drawPines, drawSparkles, drawSunburst } from "../illustrations/emblemPaths";
import { createNumberField, createRim, drawRosette, metals } from "./badgeParts";

const { bronze, silver, gold } = metals;
const CREAM = "#FFF3D6";

const CIRCLE = drawCircle(80, 80, 66);
const SQUARE = "M44 16h72q28 0 28 28v72q0 28-28 28H44q-28 0-28-28V44q0-28 28-28Z";
const PENTAGON = "M73 13q7-5 14 0l57 42q7 5 4 13l-20 69q-2 8-11 8H43q-9 0-11-8L12 68q-3-8 4-13Z";
const HEXAGON = "M80 7L146 42V118L80 153L14 118V42Z";
const SHIELD = "M80 7Q110 24 144 22V90Q144 134 80 154Q16 134 16 90V22Q50 24 80 7Z";
const ARCH = "M15 134V72a65 65 0 0 1 130 0v62L80 153Z";
const SCALLOP = drawRosette(12, [68], "A25 25 0 0 1 ");
const STAR = drawRosette(32, [75, 66]);

const MIRROR = "translate(160 0) scale(-1 1)";
const EAGLE_HALF =
  "M81 40Q74 41 75 50Q66 50 58 39Q42 36 24 43L38 46L27 52L42 52L34 60L49 57L45 66L58 61L57 69L74 63L69 79L81 83Z";
const BOOT_PRINT = "M0-24C12-24 13-6 9 5H-8C-12-6-11-24 0-24ZM-8 10H8v5C8 26-8 26-8 15Z";
const LAUREL_BRANCH =
  "M54 86Q38 90 28 79Q44 73 54 86ZM44 73Q28 73 24 59Q40 59 44 73ZM41 58Q28 52 31 39Q44 45 41 58ZM45 45Q39 33 50 26Q54 38 45 45ZM52 82Q44 70 53 62Q59 72 52 82ZM45 64Q43 52 54 48Q56 59 45 64Z";

/** The badge of each milestone, by its threshold in miles. */
export const milestoneBadges: Record<number, Emblem> = {
  1: {
    outline: CIRCLE,
    skyColors: ["#13A39D", "#8FE3C8", "#8FE3C8"],
    shapes: [
      { d: BOOT_PRINT, fill: "#0F4448", transform: "translate(65 61) rotate(-12) scale(.92)" },
      { d: BOOT_PRINT, fill: "#0F4448", transform: "translate(95 50) rotate(12) scale(.92)" },
      createNumberField("#0F4448", bronze),
    ],
    frameShapes: createRim(CIRCLE, bronze),
  },
  5: {
    outline: SQUARE,
    skyColors: ["#8CC48A", "#F6EBB0", "#F6EBB0"],
    shapes: [
      { d: drawPines([28, 98, 42], [50, 98, 56], [110, 98, 56], [132, 98, 42]), fill: "#4E9468" },
      { d: drawPines([80, 98, 74]), fill: "#1C5238" },
      createNumberField("#1C5238", bronze),
    ],
    frameShapes: createRim(SQUARE, bronze),
  },
  10: {
    outline: PENTAGON,
    skyColors: ["#27357A", "#7C74C0", "#7C74C0"],
    shapes: [
      { d: drawSparkles([44, 56, 6], [115, 54, 7], [80, 26, 4]), fill: CREAM },
      { d: "M80 38L120 94H40Z", fill: "#F2A33C" },
      { d: "M80 38L120 94H80Z", fill: "#E2762F" },
      { d: "M80 58Q84 80 96 94H64Q76 80 80 58Z", fill: "#FFEDB5" },
      createNumberField("#232A5C", bronze),
    ],
    frameShapes: createRim(PENTAGON, bronze),
  },
  26.2: {
    outline: HEXAGON,
    skyColors: ["#B8324A", "#F0795B", "#F0795B"],
    shapes: [
      { d: LAUREL_BRANCH, fill: CREAM },
      { d: LAUREL_BRANCH, fill: CREAM, transform: MIRROR },
      { d: "M80 61C64 59 66 46 73 39l2 5Q74 31 83 23C82 36 102 55 80 61Z", fill: "#FFD563" },
      { d: "M67 63H93L87 71L84 92H76L73 71Z", fill: "#661C33" },
      createNumberField("#661C33", silver),
    ],
    frameShapes: createRim(HEXAGON, silver),
  },
  50: {
    outline: SHIELD,
    skyColors: ["#2C7FB8", "#CFEAF0", "#CFEAF0"],
    shapes: [
      { d: drawCircle(118, 47, 10), fill: CREAM },
      { d: "M10 92L40 60L50 68L78 30L106 68L116 62L150 94V110H10Z", fill: "#35608F" },
      { d: "M10 92L40 60L50 68L78 30L74 62L86 76L76 110H10Z", fill: "#6693BD" },
      { d: "M78 30L98 57L88 53L84 63L75 54Z", fill: "#C8DBF2" },
      { d: "M78 30L74 62L68 53L57 59Z", fill: "#FFFFFF" },
      createNumberField("#173A60", silver),
    ],
    frameShapes: createRim(SHIELD, silver),
  },
  100: {
    outline: ARCH,
    skyColors: ["#EE7F3E", "#FFD98A", "#FFD98A"],
    shapes: [
      { d: drawSunburst(80, 66, 12), fill: CREAM, opacity: 0.3 },
      { d: drawCircle(80, 68, 10), fill: "#FFFBEA" },
      { d: "M10 76h20l6 10h88l5-13h21V110H10Z", fill: "#D9705A" },
      {
        d: "M42 96L49 72L51 46L63 30L85 26L104 33L111 54L107 74L118 96H94L99 74L96 54Q82 36 66 54L63 96Z",
        fill: "#93352A",
      },
      { d: "M42 96L49 72L51 46L63 30L85 26L66 37L58 52L55 96Z", fill: "#C4553A" },
      createNumberField("#5E2320", gold),
    ],
    frameShapes: createRim(ARCH, gold),
  },
  250: {
    outline: SCALLOP,
    skyColors: ["#5B2F91", "#F08BA0", "#F08BA0"],
    shapes: [
      { d: drawSunburst(80, 58, 16), fill: CREAM, opacity: 0.16 },
      { d: drawCircle(80, 56, 29), fill: "#FFD98A" },
      { d: "M0 90L26 74L50 88H110L134 74L160 90V110H0Z", fill: "#84468F" },
      { d: EAGLE_HALF, fill: "#341A57" },
      { d: EAGLE_HALF, fill: "#341A57", transform: MIRROR },
      {
        d: "M74 52Q72 37 81 37Q87 37 91 44L86 44L86 52L80 56ZM73 70H87L92 80L80 84L68 80Z",
        fill: "#FFFFFF",
      },
      createNumberField("#341A57", gold),
    ],
    frameShapes: createRim(SCALLOP, gold),
  },
  500: {
    outline: STAR,
    skyColors: ["#0D1A45", "#17708A", "#17708A"],
    shapes: [
      { d: "M0 50Q36 20 76 50T160 30V66Q120 92 78 72T0 78Z", fill: "#3DF2B6", opacity: 0.4 },
      { d: "M0 68Q36 44 77 64T160 54V66Q120 92 78 72T0 78Z", fill: "#8DFFD9", opacity: 0.7 },
      { d: "M14 100L46 68L57 77L80 50L103 77L114 68L146 100Z", fill: "#C98A26" },
      {
        d: "M14 100L46 68L44 84L57 77L80 50L77 74L85 100ZM103 77L114 68L113 94Z",
        fill: gold.light,
      },
      { d: drawSparkles([80, 33, 16], [48, 38, 6], [112, 38, 6]), fill: "#FFFBEA" },
      createNumberField("#0D1A45", gold),
      { d: drawSparkles([80, 137, 5], [67, 136, 3], [93, 136, 3]), fill: gold.base },
    ],
    frameShapes: createRim(STAR, gold),
  },
};
