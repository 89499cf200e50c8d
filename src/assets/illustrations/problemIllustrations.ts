import type { Emblem } from "../../types/emblem";
import { drawCircle, drawPines, drawSparkles } from "./emblemPaths";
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

/** A fire lookout under a crossed-out signal. */
export const offline: Emblem = {
  outline: ARCH_OUTLINE,
  skyColors: skies.night,
  shapes: [
    stars,
    ...createHills("#3A7488", palette.forest),
    {
      d: "M68 94L59 134M92 94L101 134M68 96L96 113H64L92 96M64 113L100 131M96 113L60 131",
      stroke: palette.ink,
      strokeWidth: 2.4,
    },
    { d: "M65 76H95V91H102V95H58V91H65ZM57 78L80 64L103 78Z", fill: palette.ink },
    { d: "M68 80h7v8h-7ZM76.5 80h7v8h-7ZM85 80h7v8h-7Z", fill: palette.gold },
    {
      d: "M80 66V56M72 49q8-7 16 0M65 42q15-13 30 0M58 35q22-19 44 0",
      stroke: palette.cream,
      strokeWidth: 3,
      opacity: 0.85,
    },
    { d: "M64 22L96 54", stroke: "#FF9B7D", strokeWidth: 3.6 },
    ground,
    framingPines,
  ],
};

/** A barrier across the trail, below a peak in cloud. */
export const unavailable: Emblem = {
  outline: ARCH_OUTLINE,
  skyColors: ["#4B6285", "#A9B4C9", "#F0D9C4", "#F0D9C4"],
  shapes: [
    ...createPeak("#8296B6", "#5A7096").map(shape => ({ ...shape, transform: "translate(0 -22)" })),
    {
      d: "M16 70H62M30 63H50M96 56H134M108 49H122M84 82H150",
      stroke: "#F4EEEA",
      strokeWidth: 9,
      opacity: 0.85,
    },
    { d: "M0 106Q40 94 80 106T160 102V160H0Z", fill: palette.forest },
    ground,
    { d: "M46 160Q78 132 76 105h6Q96 132 112 160Z", fill: "#C9A377" },
    { d: "M50 104V143M110 104V143", stroke: palette.darkWood, strokeWidth: 6 },
    { d: "M40 110H120V125H40Z", fill: palette.cream },
    {
      d: "M50 110h10l-10 15h-10ZM70 110h10l-10 15h-10ZM90 110h10l-10 15h-10ZM110 110h10l-10 15h-10Z",
      fill: palette.orange,
    },
    { d: drawCircle(50, 100, 5) + drawCircle(110, 100, 5), fill: palette.gold },
    framingPines,
  ],
};

/** A magnifying glass over empty hills. */
export const noResults: Emblem = {
  outline: ARCH_OUTLINE,
  skyColors: skies.dusk,
  shapes: [
    ...createHills("#B8647A", "#6F3F66"),
    ground,
    framingPines,
    { d: drawCircle(74, 70, 31), fill: "#FFE3B0" },
    { d: drawCircle(85, 59, 7), fill: "#F59A56" },
    { d: "M45 81L63 62L77 79L85 73L101 85A31 31 0 0 1 45 81Z", fill: "#D9827C" },
    { d: "M49 89Q70 82 97 91A31 31 0 0 1 49 89Z", fill: "#8A4A6C" },
    { d: "M98 94L108 104", stroke: palette.cream, strokeWidth: 6 },
    { d: "M108 104L124 120", stroke: palette.teal, strokeWidth: 11 },
    { d: drawCircle(74, 70, 32), stroke: palette.cream, strokeWidth: 6 },
  ],
};

/** A signpost with blank boards. */
export const noTrails: Emblem = {
  outline: ARCH_OUTLINE,
  skyColors: skies.day,
  shapes: [
    ...createSun(116, 44, 9),
    ...createHills("#7FB0B8", "#3C8383"),
    { d: "M80 44V134", stroke: palette.darkWood, strokeWidth: 7 },
    { d: "M56 54H108L119 64L108 74H56Z", fill: "#E3A15C", transform: "rotate(-5 80 64)" },
    { d: "M102 81H52L41 91L52 101H102Z", fill: palette.wood, transform: "rotate(-3 80 90)" },
    {
      d: "M67 65h.1M80 64h.1M93 63h.1M62 92h.1M75 91.3h.1M88 90.6h.1",
      stroke: palette.cream,
      strokeWidth: 4.5,
    },
    ground,
    { d: "M68 131l-4-10l7 7l1-10l4 12ZM85 131l5-12l1 9l7-6l-4 10Z", fill: palette.ground },
    framingPines,
  ],
};

/** A first-aid kit on a clearing. */
export const recovery: Emblem = {
  outline: ARCH_OUTLINE,
  skyColors: skies.dawn,
  shapes: [
    ...createSun(112, 50, 10),
    ...createHills("#B39AAB", "#4B7C88"),
    ground,
    framingPines,
    { d: "M67 86v-7q0-5 5-5h16q5 0 5 5v7", stroke: palette.darkWood, strokeWidth: 5 },
    { d: "M52 85h56q8 0 8 8v38q0 8-8 8H52q-8 0-8-8V93q0-8 8-8Z", fill: palette.cream },
    { d: "M44 129H116v2q0 8-8 8H52q-8 0-8-8Z", fill: "#E5CFA6" },
    { d: "M52 85h5v54h-5ZM103 85h5v54h-5Z", fill: palette.orange },
    { d: drawCircle(80, 109, 16), fill: "#0F948E" },
    { d: "M80 101v16M72 109h16", stroke: palette.cream, strokeWidth: 5.5 },
    { d: drawSparkles([48, 56, 6], [60, 42, 3.5]), fill: palette.cream },
  ],
};

/** An unwalked trail that leads to the sunrise. */
export const noHistory: Emblem = {
  outline: ARCH_OUTLINE,
  skyColors: skies.dawn,
  shapes: [
    ...createSun(84, 74, 17),
    { d: "M0 92L36 58L56 78L62 75L86 94L122 64L160 94V160H0Z", fill: "#9C8BAA" },
    { d: "M36 58L56 78L62 75L86 94L50 100L40 78ZM122 64L160 94L130 100L120 82Z", fill: "#E2AFA3" },
    { d: "M0 100Q60 88 160 98V160H0Z", fill: "#4B8A8C" },
    { d: "M0 118Q80 104 160 122V160H0Z", fill: palette.forest },
    {
      d: "M44 160C50 136 98 132 92 120C88 112 64 110 70 103C73 99 84 98 85 94h3C88 100 78 102 79 105C82 110 108 112 108 124C108 138 92 142 102 160Z",
      fill: "#F3D6A0",
    },
    {
      d: "M69 153l2-4M81 148l2-3.5M79 139l3-2.5M91 135l2-3M95 126v-2.5",
      stroke: palette.wood,
      strokeWidth: 3.4,
    },
    {
      d: drawPines([20, 162, 76], [38, 146, 40], [140, 162, 68], [124, 136, 30]),
      fill: palette.ground,
    },
  ],
};
