import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  clipRight,
  createDetail,
  createLayer,
  drawBoulder,
  drawCloud,
  drawConifer,
  drawFacets,
  drawFarConifer,
  drawForest,
  drawPath,
  drawPine,
  drawPlane,
  drawRidge,
  drawRipple,
  drawStreak,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";

/** The Kings River at Zumwalt Meadow, between North Dome and Grand Sentinel. */
export function createKingsCanyonScene(): Scene {
  const skyline = "110,150 160,116 180,126 206,96 230,122 250,112 300,150";
  const northDome = drawRidge(
    "0,84 30,72 Q62,48 92,58 Q112,66 116,92 124,128 146,150 172,172 204,196",
    0.7,
  );
  const sentinel = drawRidge(
    "206,196 240,166 262,140 272,100 282,92 288,66 304,54 320,62 328,78 352,74 374,92 400,88",
    0.9,
  );
  return {
    sky: ["#0F2C3C", "#2C6E80", "#A8D2C8", "#FBF0C6"],
    clouds: createLayer("#FFFFFF8C", placeMotifs(drawCloud, "190,72,76 20,52,-60")),
    layers: [
      createLayer(["#7FA5B8", "#CFE0CC", 180], drawRidge(skyline)),
      createLayer(
        "#FFFBEA",
        clipAbove(
          drawFacets(skyline, "right", 150),
          "150,128 200,132 214,120 226,136 270,126",
          1.4,
        ),
      ),
      createLayer("#86AFAA", drawRidge("110,134 160,156 204,184 246,152 300,132")),
      createLayer(["#7C8C96", "#8BA79E", 200], northDome),
      createLayer(
        "#F5E2B8",
        clipRight(northDome, "66,50 78,78 72,108 90,138 96,166 130,200", 1.2),
        drawPath("30,74 44,96 42,130 56,168 34,138 32,104", 1),
      ),
      createLayer(["#41586E", "#5F8588", 200], sentinel),
      createLayer(
        "#93A5AB",
        drawPath(
          "304,54 320,62 328,78 322,110 332,150 312,122 310,86 M352,74 374,92 372,124 384,156 360,126 M282,92 290,112 284,148 274,162 280,124",
          0.9,
        ),
      ),
      createDetail(
        "#3E52634D",
        scatterWithin(drawStreak, drawPath("60,62 106,70 122,140 20,130"), 26, 32),
        scatterWithin(drawStreak, drawPath("290,72 390,96 390,140 270,140"), 20, 34),
      ),
      createLayer(
        "#2F6558",
        drawForest(drawFarConifer, "0,166 Q100,178 200,198 Q300,180 400,164", 90, 17),
      ),
      createLayer(["#A9BC58", "#4F8244", 238], drawPlane(200)),
      createLayer(
        "#6FCBC4",
        drawPath(
          "204,199 Q176,206 206,213 Q226,222 150,242 276,242 Q290,218 232,210 Q200,205 216,199",
        ),
      ),
      createDetail(
        "#F2FFF7B3",
        scatterWithin(drawRipple, drawPath("214,214 250,218 262,236 190,236"), 12, 18),
      ),
      createLayer(
        "#194640",
        scatterAlong(drawConifer, "0,216 110,208", 9, 52),
        scatterAlong(drawConifer, "286,210 400,218", 9, 54),
        placeMotifs(drawBoulder, "272,228,8 286,231,5 186,222,5"),
      ),
    ],
    foreground: [...placeMotifs(drawPine, "18,238,112"), ...placeMotifs(drawConifer, "386,236,90")],
  };
}
