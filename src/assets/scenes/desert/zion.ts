import type { Scene } from "../../../types/scene";
import {
  clipBelow,
  createDetail,
  createLayer,
  drawBoulder,
  drawBroadleaf,
  drawBroadleafTrunk,
  drawCloud,
  drawFarBroadleaf,
  drawForest,
  drawPath,
  drawRidge,
  drawShrub,
  drawStrata,
  drawStreak,
  placeMotifs,
  scatterWithin,
} from "../kit";

/** The Watchman at sunset, above the cottonwoods of the Virgin River. */
export function createZionScene(): Scene {
  const watchman = drawRidge(
    "110,196 160,160 176,146 180,118 192,110 198,84 208,76 216,54 226,50 234,70 244,66 252,88 266,82 276,100 296,96 306,112 336,104 352,118 400,112",
    0.9,
  );
  const westWall = drawRidge("0,70 34,72 42,86 50,128 70,140 76,160 130,196");
  const cottonwoods = "56,216,54 100,208,38 130,202,24 280,208,34 318,214,48 356,216,40";
  return {
    sky: ["#13294A", "#37648C", "#B5BFC4", "#FFDDA8"],
    sun: { x: 128, y: 92, radius: 9, color: "#FFF6E4" },
    clouds: createLayer("#FFD9BC80", placeMotifs(drawCloud, "110,120,64 326,68,-84")),
    layers: [
      createLayer(
        "#C9A3A4",
        drawRidge("40,160 84,150 90,138 118,136 124,150 150,156 200,170", 0.7),
      ),
      createLayer(["#8E3A3E", "#8A5658", 190], watchman),
      createLayer(
        ["#FFAE66", "#D9643C"],
        drawPath(
          "160,160 176,146 180,118 192,110 198,84 208,76 216,54 226,50 222,84 228,110 218,134 222,160 M234,70 244,66 243,98 250,124 242,160 232,150 237,112 M252,88 266,82 264,116 272,158 256,152 258,120 M276,100 296,96 290,124 296,160 282,154 M306,112 336,104 328,130 334,160 310,156",
          0.9,
        ),
      ),
      createDetail(
        "#6A283466",
        scatterWithin(
          drawStreak,
          drawPath("206,86 222,62 260,100 390,120 390,136 186,130"),
          44,
          26,
        ),
        drawStrata(watchman, "128,1.5 142,2"),
      ),
      createLayer(
        "#A5624C",
        clipBelow(
          watchman,
          "150,166 186,154 206,160 228,148 252,160 276,150 304,160 336,148 400,156",
          1,
        ),
      ),
      createDetail(
        "#4F5A40",
        scatterWithin(drawShrub, drawPath("150,182 190,162 400,158 400,186"), 60, 3.5),
      ),
      createLayer("#58303F", westWall),
      createDetail(
        "#8A4648",
        drawPath(
          "34,72 42,86 50,128 44,164 36,120 M70,140 76,160 100,184 68,170 M10,80 18,110 14,156 6,116",
        ),
      ),
      createLayer("#3F5C40", drawForest(drawFarBroadleaf, "0,188 Q200,196 400,186", 56, 13)),
      createLayer(
        ["#FBD6A6", "#3C8A94", 236],
        drawPath(
          "188,194 Q160,202 184,212 Q190,222 130,242 278,242 Q276,220 218,208 Q192,201 204,194",
        ),
      ),
      createLayer("#D4B840", placeMotifs(drawBroadleaf, cottonwoods)),
      createDetail("#4A3A2A", placeMotifs(drawBroadleafTrunk, cottonwoods)),
      createLayer(
        "#213C32",
        drawForest(drawShrub, "0,212 Q80,218 146,242", 12, 14),
        drawForest(drawShrub, "262,242 Q320,218 400,212", 12, 14),
        placeMotifs(drawBoulder, "226,226,5 238,229,3"),
      ),
    ],
    foreground: [
      ...placeMotifs(drawBroadleaf, "394,238,84"),
      ...placeMotifs(drawShrub, "14,236,22"),
    ],
    focusX: 208,
  };
}
