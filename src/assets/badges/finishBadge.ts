import type { Emblem } from "../../types/emblem";
import { drawCircle, drawPines, drawSunburst } from "../illustrations/emblemPaths";
import { createRim, metals } from "./badgeParts";

const OUTLINE = drawCircle(80, 72, 64);

/** A checkered flag on a summit, above a ribbon. */
export const finishBadge: Emblem = {
  outline: OUTLINE,
  skyColors: ["#EE8A3E", "#FFD98A", "#FFF3D6"],
  shapes: [
    { d: drawSunburst(80, 72, 14), fill: "#FFF3D6", opacity: 0.3 },
    { d: "M10 122L44 90L52 96L72 74L100 100L112 92L150 124V140H10Z", fill: "#0C6F70" },
    { d: "M10 122L44 90L52 96L72 74L70 98L80 110L70 140H10Z", fill: "#13B3AC" },
    { d: drawPines([34, 132, 48], [126, 132, 48]), fill: "#0F3A41" },
    { d: "M72 26h40v30H72Z", fill: "#FFFFFF" },
    {
      d: "M72 26h10v10H72Zm20 0h10v10H92ZM82 36h10v10H82Zm20 0h10v10h-10ZM72 46h10v10H72Zm20 0h10v10H92Z",
      fill: "#0F2A31",
    },
    { d: "M71 24V78", stroke: "#0F2A31", strokeWidth: 4 },
  ],
  frameShapes: [
    ...createRim(OUTLINE, metals.gold),
    { d: "M2 120l28-6l8 32l-28 6l7-18ZM158 120l-28-6l-8 32l28 6l-7-18Z", fill: "#0A7570" },
    {
      d: "M24 110Q80 126 136 110L140 138Q80 156 20 138Z",
      fill: "#0F948E",
      stroke: metals.gold.base,
      strokeWidth: 3,
    },
    { d: "M68 132l9 8l15-15", stroke: "#FFF3D6", strokeWidth: 5.5 },
  ],
};
