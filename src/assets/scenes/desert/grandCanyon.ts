import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  clipLeft,
  clipRight,
  createDetail,
  createLayer,
  drawCloud,
  drawPath,
  drawPine,
  drawRidge,
  drawShrub,
  drawStrata,
  drawStreak,
  placeMotifs,
  scatterWithin,
} from "../kit";

/** Vishnu Temple and Wotans Throne above the Colorado River, from the South Rim. */
export function createGrandCanyonScene(): Scene {
  const northRim = drawRidge("0,104 110,103 114,112 134,120 160,118 166,106 400,102", 0.4);
  const temples = drawRidge(
    "0,140 30,134 44,122 48,100 112,99 116,118 134,128 138,140 176,150 196,146 200,132 218,122 221,108 230,102 233,90 238,86 243,92 246,104 256,110 259,124 278,134 282,146 320,152 338,138 342,126 380,125 400,136",
    0.6,
  );
  const litFaces = [
    ...clipLeft(
      clipRight(temples, "196,140 186,160 160,180", 0.8),
      "238,86 236,106 242,112 238,130 250,140 246,156 262,176",
      0.6,
    ),
    ...drawPath(
      "48,100 88,100 86,120 98,132 94,146 110,172 10,172 30,134 44,122 M342,126 360,126 358,140 368,168 304,168 320,152 338,138",
      0.6,
    ),
  ];
  const platform = [
    ...drawRidge("0,160 70,164 76,176 124,182 130,192 168,200 182,222 170,250", 0.7),
    ...drawRidge("236,250 230,218 226,196 258,184 262,174 318,168 322,160 400,156", 0.7),
  ];
  const nearWalls = [
    ...drawRidge("0,150 28,152 32,172 52,180 56,198 96,210 100,222 156,244"),
    ...drawRidge("252,244 296,220 300,206 338,196 342,176 362,170 364,152 400,148"),
  ];
  return {
    sky: ["#1D2450", "#61508C", "#F2A07A", "#FFD596"],
    sun: { x: 158, y: 84, radius: 14, color: "#FFF1CC" },
    clouds: createLayer("#FFC9AE73", placeMotifs(drawCloud, "66,66,84 318,72,-90")),
    layers: [
      createLayer(["#BC8AA6", "#E3A99E", 150], northRim),
      createDetail("#FFE0C64D", drawStrata(northRim, "106,2.5 116,1.5 128,2")),
      createLayer(["#8A4E72", "#B8788A", 180], temples),
      createLayer(["#FFB374", "#D9826E"], litFaces),
      createLayer("#6E2F5240", drawStrata(temples, "104,2 111,3 124,2.5 134,4 148,3 160,2")),
      createLayer(
        ["#8A5476", "#4F3058"],
        drawRidge("0,172 100,176 170,174 196,182 226,172 400,170", 0.8),
      ),
      createLayer(
        "#86DCD2",
        drawPath(
          "196,182 Q214,188 196,196 Q186,206 206,216 Q216,228 176,244 228,244 Q236,222 214,211 Q198,204 206,196 Q220,186 200,182",
        ),
      ),
      createLayer("#A64A48", platform),
      createLayer("#E9835A", drawStrata(platform, "162,4 176,2.5 185,3 197,2")),
      createDetail("#5B243C59", scatterWithin(drawStreak, clipAbove(platform, "0,204"), 50, 14)),
      createLayer("#552438", nearWalls),
      createLayer("#8A3A42", drawStrata(nearWalls, "154,3 174,4 198,3 211,2 222,3")),
    ],
    foreground: [...placeMotifs(drawPine, "386,236,104"), ...placeMotifs(drawShrub, "16,236,20")],
  };
}
