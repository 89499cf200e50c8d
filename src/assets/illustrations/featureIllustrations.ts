import type { Emblem } from "../../types/emblem";
import { drawCircle, drawPines, drawSparkles, drawSunburst } from "./emblemPaths";
import {
  ARCH_OUTLINE,
  createHills,
  createPeak,
  createSun,
  framingPines,
  ground,
  palette,
  skies,
  stars,
} from "./illustrationParts";

const SHIELD_PATH = "M80 40Q96 51 114 52V84Q114 114 80 130Q46 114 46 84V52Q64 51 80 40Z";

/** A shield that bears a pine. */
export const shield: Emblem = {
  outline: ARCH_OUTLINE,
  skyColors: skies.night,
  shapes: [
    { d: drawCircle(80, 84, 56), fill: palette.mint, opacity: 0.12 },
    stars,
    ...createHills("#3A7488", palette.forest),
    ground,
    framingPines,
    { d: SHIELD_PATH, fill: palette.teal },
    { d: "M80 40Q96 51 114 52V84Q114 114 80 130Z", fill: "#0C8F88" },
    { d: SHIELD_PATH, stroke: palette.cream, strokeWidth: 4 },
    { d: drawPines([80, 110, 54]), fill: palette.cream },
  ],
};

/** A campfire and a mug under the moon. */
export const restBreak: Emblem = {
  outline: ARCH_OUTLINE,
  skyColors: ["#262A5A", "#5D4478", "#D9827C", "#D9827C"],
  shapes: [
    stars,
    { d: "M104 24a12 12 0 1 0 12 18a11 11 0 0 1-12-18Z", fill: palette.cream },
    ...createHills("#6B4A78", "#35405F"),
    ground,
    framingPines,
    { d: drawCircle(76, 112, 42), fill: palette.gold, opacity: 0.13 },
    { d: drawCircle(76, 112, 29), fill: palette.gold, opacity: 0.18 },
    {
      d: "M76 134C52 132 52 112 62 99Q63 107 67 108C65 94 72 82 80 75C79 90 90 94 89 106Q93 104 94 99C102 114 98 132 76 134Z",
      fill: "#F07F35",
    },
    { d: "M76 134C62 132 64 120 69 114l3 4Q72 107 78 101C79 112 96 128 76 134Z", fill: "#FFD978" },
    { d: "M56 142L96 131", stroke: palette.darkWood, strokeWidth: 7 },
    { d: "M56 131L96 142", stroke: palette.wood, strokeWidth: 7 },
    { d: "M68 78h.1M90 70h.1M77 62h.1", stroke: palette.gold, strokeWidth: 2.6 },
    { d: "M109 133h14v10q0 4-4 4h-6q-4 0-4-4Z", fill: palette.cream },
    { d: "M123 136c7 0 7 7 0 7M116 128q-3-3 0-6t0-6", stroke: palette.cream, strokeWidth: 2 },
  ],
};

/** A packed backpack. */
export const backup: Emblem = {
  outline: ARCH_OUTLINE,
  skyColors: skies.day,
  shapes: [
    ...createSun(44, 44, 9),
    ...createHills("#7FB0B8", "#3C8383"),
    ground,
    framingPines,
    { d: "M52 110v18M108 110v18", stroke: "#C2602A", strokeWidth: 13 },
    { d: "M68 72h24q14 0 14 14v46q0 8-8 8H62q-8 0-8-8V86q0-14 14-14Z", fill: "#F2A33C" },
    {
      d: "M68 72h24q14 0 14 14v6q0 10-10 10H64q-10 0-10-10v-6q0-14 14-14ZM65 115h30v13q0 5-5 5H70q-5 0-5-5Z",
      fill: palette.orange,
    },
    { d: "M56 65H104", stroke: palette.teal, strokeWidth: 17 },
    { d: "M68 57V107M92 57V107M70 121H90", stroke: palette.darkWood, strokeWidth: 3 },
    { d: "M65 97h6v6h-6ZM89 97h6v6h-6Z", fill: palette.cream },
  ],
};

/** An hourglass at dusk. */
export const pending: Emblem = {
  outline: ARCH_OUTLINE,
  skyColors: skies.dusk,
  shapes: [
    stars,
    ...createHills("#B8647A", "#6F3F66"),
    ground,
    framingPines,
    {
      d: "M58 54H102C102 78 85 84 85 93S102 108 102 132H58C58 108 75 102 75 93S58 78 58 54Z",
      fill: palette.cream,
      opacity: 0.88,
    },
    {
      d: "M66 70H94C90 80 82 85 81 93V113Q94 120 98 131H62Q66 120 79 113V93C78 85 70 80 66 70Z",
      fill: "#EE9438",
    },
    { d: "M54 54V132M106 54V132", stroke: palette.darkWood, strokeWidth: 3 },
    { d: "M52 52H108M52 134H108", stroke: palette.teal, strokeWidth: 8 },
  ],
};

/** A flag on a summit. */
export const subscribed: Emblem = {
  outline: ARCH_OUTLINE,
  skyColors: ["#E2762F", "#F7B75A", "#FFE3B0", "#FFE3B0"],
  shapes: [
    { d: drawSunburst(80, 70, 14), fill: palette.cream, opacity: 0.22 },
    ...createSun(80, 66, 25),
    { d: "M80 58V27", stroke: palette.ink, strokeWidth: 2.4 },
    { d: "M81 27H105L99 34L105 41H81Z", fill: "#0F948E" },
    ...createPeak("#6F93AE", "#3F6488"),
    { d: "M0 122Q40 110 80 122T160 116V160H0Z", fill: palette.forest },
    ground,
    framingPines,
  ],
};

/** A padlock under the stars. */
export const privacy: Emblem = {
  outline: ARCH_OUTLINE,
  skyColors: skies.night,
  shapes: [
    stars,
    { d: drawSparkles([106, 30, 6]), fill: palette.gold },
    ...createHills("#3A7488", palette.forest),
    ground,
    framingPines,
    { d: "M62 88V70a18 18 0 0 1 36 0V88", stroke: palette.cream, strokeWidth: 7 },
    { d: "M54 86h52q7 0 7 7v38q0 7-7 7H54q-7 0-7-7V93q0-7 7-7Z", fill: palette.gold },
    { d: "M47 126L66 108L82 124L96 113L113 127v4q0 7-7 7H54q-7 0-7-7Z", fill: "#E0963A" },
    { d: `${drawCircle(80, 106, 7)}M77 109h6l2 16H75Z`, fill: palette.ink },
  ],
};
