import type { Emblem } from "../../types/emblem";
import type { SoundId } from "../../types/sound";
import { drawCircle, drawPines, drawSparkles } from "./emblemPaths";
import { createSun, palette } from "./illustrationParts";
import { createLandscape, drawWave, fillBelow } from "./soundIllustrationParts";

const forest = createLandscape(
  ["#5FA8A0", "#CFE3B0", "#FFF0BF", "#FFF0BF"],
  [
    ...createSun(84, 50, 12),
    fillBelow("M0 66Q36 52 78 68T160 58", "#93BF9A"),
    {
      d: drawPines(
        [38, 92, 44],
        [54, 92, 34],
        [69, 94, 28],
        [98, 94, 30],
        [112, 92, 42],
        [128, 92, 36],
      ),
      fill: "#4E9479",
    },
    fillBelow("M0 86Q70 80 160 88", "#4E9479"),
    {
      d: drawPines([12, 110, 100], [36, 110, 58], [148, 110, 88], [126, 112, 48]),
      fill: "#17504C",
    },
    fillBelow("M0 100Q60 92 160 104", "#17504C"),
    { d: "M54 24q5-4 8 2q3-6 8-3M96 17q4-3 6 2q2-5 6-3", stroke: "#17504C", strokeWidth: 1.5 },
  ],
);

const RAIN_STREAKS = Array.from({ length: 30 }, (_, index) => {
  const [x, y] = [6 + ((index * 37) % 156), 34 + ((index * 23) % 62)];
  return `M${x} ${y}l-3 9`;
}).join("");

const rain = createLandscape(
  ["#34506E", "#6E93A8", "#B5CDD0"],
  [
    fillBelow("M0 72L30 54L50 64L80 46L114 68L136 58L160 70", "#5F849B"),
    fillBelow("M0 80Q40 68 84 80T160 76", "#3D657C"),
    fillBelow("M0 88H160", "#7FA7B6"),
    { d: `${drawPines([12, 104, 58], [30, 106, 36])}M0 96Q34 98 56 112H0Z`, fill: "#1B3A4B" },
    {
      d: "M0 0H160V26q-14 12-28 2q-16 14-34 2q-18 12-34-2q-16 12-32 0Q14 38 0 28Z",
      fill: "#46637F",
    },
    { d: "M0 0H160V12q-20 16-40 3q-22 14-44 0q-20 14-40 1Q16 26 0 16Z", fill: "#293F59" },
    {
      d: `${RAIN_STREAKS}M62 99a12 3 0 1 0 24 0a12 3 0 1 0-24 0M92 94a7 1.6 0 1 0 14 0a7 1.6 0 1 0-14 0`,
      stroke: "#E6F4F6",
      strokeWidth: 1.1,
      opacity: 0.75,
    },
  ],
);

// The three noises are hills in their own color, whose wavelength grows as the sound deepens.
const whiteNoise = createLandscape(
  ["#7F9FBF", "#D3E0EC", "#F6F8FB"],
  [
    ...createSun(52, 34, 11),
    fillBelow(drawWave(-4, 56, 20, 2), "#FFFFFF"),
    fillBelow(drawWave(-12, 68, 23, 2.4), "#DDE7F1"),
    fillBelow(drawWave(-2, 82, 26, 2.8), "#B4C7DB"),
    fillBelow(drawWave(-18, 97, 30, 3.2), "#819DBB"),
  ],
);

const pinkNoise = createLandscape(
  ["#8A5A96", "#F0A0AE", "#FFDCC8", "#FFDCC8"],
  [
    ...createSun(80, 44, 13),
    fillBelow(drawWave(-8, 58, 50, 3.5), "#F5A9B4"),
    fillBelow(drawWave(-34, 71, 58, 4), "#E2809E"),
    fillBelow(drawWave(-6, 85, 66, 4.5), "#B85A87"),
    fillBelow(drawWave(-44, 100, 76, 5), "#7A3A6B"),
  ],
);

const brownNoise = createLandscape(
  ["#6B4038", "#D08E58", "#FFD9A0", "#FFD9A0"],
  [
    ...createSun(96, 46, 15),
    fillBelow(drawWave(-6, 57, 140, 8), "#CE9058"),
    fillBelow(drawWave(-84, 70, 170, 9), "#A5663D"),
    fillBelow(drawWave(-16, 86, 190, 9), "#74432B"),
    fillBelow(drawWave(-112, 100, 220, 8), "#45281E"),
  ],
);

const mountainAir = createLandscape(
  ["#2F76A8", "#8CC3DA", "#EAF2EA"],
  [
    fillBelow("M0 74L20 58L40 72L118 66L138 50L160 68", "#8FB2CF"),
    fillBelow("M0 98L40 58L50 64L82 26L108 58L118 54L160 94", "#48688F"),
    { d: "M0 98L40 58L50 64L82 26L78 56L88 74L72 112H0Z", fill: "#7595BA" },
    { d: "M82 26L103 52L93 48L89 59L79 49Z", fill: "#C8D5EE" },
    { d: "M82 26L78 58L71 49L58 55Z", fill: "#FFF6EA" },
    fillBelow("M0 94Q40 84 84 98T160 94", "#22485E"),
    {
      d: "M6 30H44a7 7 0 1 0-7-7M14 38H52M100 30H126M70 76H112a6 6 0 1 0-6-6M52 83H98",
      stroke: "#FFFFFF",
      strokeWidth: 1.8,
      opacity: 0.9,
    },
  ],
);

const oceanWaves = createLandscape(
  ["#3F7FA0", "#F2BFA5", "#FFE3B0", "#FFE3B0"],
  [
    ...createSun(112, 48, 11),
    fillBelow("M0 58H160", "#5BA7B0"),
    { d: "M100 62h24M104 66h16M108 70h9", stroke: palette.cream, strokeWidth: 1.4 },
    fillBelow("M0 82C24 78 30 36 64 36Q84 37 88 54C72 46 62 60 70 72Q84 90 160 76", "#1E7F92"),
    {
      d: "M30 55C38 43 48 34 64 34Q88 35 91 57q-5 0-7-5q-5 2-8-3q-6 2-9-3q-7 2-10-2Q42 42 30 55Z",
      fill: "#F4FBF6",
    },
    { d: "M22 84Q38 76 48 56M40 86Q52 78 56 62", stroke: "#7FD0CE", strokeWidth: 1.4 },
    fillBelow(drawWave(-10, 92, 64, 3), "#DDF3EE"),
    fillBelow(drawWave(-13, 95, 64, 3), "#14586E"),
  ],
);

const alpineCreek = createLandscape(
  ["#4A93B5", "#BFE0DC", "#F6EBCB", "#F6EBCB"],
  [
    fillBelow("M0 46L22 28L38 40L58 16L82 46L108 22L128 40L142 32L160 46", "#7C9CBD"),
    {
      d: "M58 16L69 30L61 27L57 34L53 27L46 30ZM108 22L119 32L111 30L107 36L104 30L97 32Z",
      fill: "#FFF6EA",
    },
    fillBelow("M0 50Q40 44 82 56Q120 44 160 52", "#6FAE86"),
    fillBelow("M0 72Q40 62 80 76T160 68", "#3F8A6E"),
    {
      d: "M80 55C60 62 96 68 70 78C46 87 50 98 28 112H106C92 100 82 92 96 80C112 66 74 63 85 55Z",
      fill: "#8FE3E0",
    },
    {
      d: "M78 82q5-3 10-3M56 102q6-3 13-1M74 107q6-3 13 0M66 88h9",
      stroke: "#FFFFFF",
      strokeWidth: 1.4,
    },
    { d: "M72 98q1-8 8-8t9 8ZM36 102q0-11 10-11t10 9ZM94 86q1-6 6-6t7 6Z", fill: "#55697A" },
    { d: drawPines([12, 110, 70], [32, 82, 36], [146, 92, 56], [126, 74, 30]), fill: "#17504C" },
  ],
);

const campfire = createLandscape(
  ["#20244F", "#573F72", "#B8687A"],
  [
    fillBelow("M0 70L28 54L50 66L84 52L116 68L138 56L160 66", "#43386A"),
    { d: drawPines([12, 100, 78], [34, 96, 46], [148, 100, 70], [128, 96, 40]), fill: "#1A1C38" },
    fillBelow("M0 92Q80 80 160 92", "#1A1C38"),
    { d: drawCircle(80, 74, 44), fill: palette.gold, opacity: 0.12 },
    { d: drawCircle(80, 74, 30), fill: palette.gold, opacity: 0.18 },
    {
      d: "M80 96C54 94 55 72 66 58Q66 67 71 68C68 52 77 40 85 32C83 48 95 54 93 66Q98 64 99 58C108 76 104 94 80 96Z",
      fill: "#F07F35",
    },
    { d: "M80 96C65 94 67 81 73 74l3 5Q76 66 83 60C83 73 102 90 80 96Z", fill: "#FFD978" },
    { d: "M60 102L100 93M60 93L100 102", stroke: palette.darkWood, strokeWidth: 6 },
    { d: drawSparkles([68, 40, 2.5], [98, 42, 2], [76, 22, 2], [94, 18, 1.5]), fill: palette.gold },
  ],
);

const nightCrickets = createLandscape(
  ["#101F45", "#224A72", "#4A8F9A"],
  [
    {
      d: drawSparkles([22, 20, 2.5], [44, 10, 1.5], [116, 16, 2], [136, 46, 1.8], [14, 48, 1.5]),
      fill: palette.cream,
    },
    ...createSun(78, 54, 27),
    fillBelow("M0 84Q40 72 84 86T160 78", "#1F5468"),
    {
      d: "M60 66Q68 55 86 56a5 5 0 1 1 3 8Q76 70 60 66Z",
      fill: palette.ink,
    },
    {
      d: "M78 63L66 48L60 75M82 64l-2 6M87 63l4 6M92 56Q96 42 106 38M91 56Q90 42 96 34",
      stroke: palette.ink,
      strokeWidth: 1.4,
    },
    {
      d:
        "M26 112Q44 60 116 69Q52 66 34 112ZM4 112Q8 84 2 62Q16 84 11 112ZM14 112Q16 84 30 66Q21 90 21 112Z" +
        "M140 112Q142 86 130 68Q149 84 147 112ZM150 112Q148 80 158 58Q155 86 157 112Z",
      fill: palette.ink,
    },
    fillBelow("M0 102Q80 94 160 102", palette.ink),
  ],
);

export const soundIllustrations: Record<SoundId, Emblem> = {
  forest,
  rain,
  "white-noise": whiteNoise,
  "brown-noise": brownNoise,
  "pink-noise": pinkNoise,
  "mountain-air": mountainAir,
  "ocean-waves": oceanWaves,
  "alpine-creek": alpineCreek,
  campfire,
  "night-crickets": nightCrickets,
};
