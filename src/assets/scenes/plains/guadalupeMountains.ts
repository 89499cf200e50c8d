import type { Scene } from "../../../types/scene";
import {
  clipRight,
  createDetail,
  createLayer,
  drawBoxes,
  drawCloud,
  drawPath,
  drawRidge,
  drawShrub,
  drawStrata,
  drawStreak,
  drawStrokes,
  placeMotifs,
  scatterWithin,
} from "../kit";
import { drawAgave, drawOcotillo } from "../motifs/plants";

/** The limestone prow of El Capitan above the salt flats and the desert. */
export function createGuadalupeMountainsScene(): Scene {
  const cliff = drawPath(
    "60,150 84,104 112,92 140,70 164,80 188,74 206,62 244,58 262,64 270,86 272,112 280,138 250,170 100,170",
    0.9,
  );
  const slopes = drawRidge("0,160 60,134 120,138 170,132 220,142 278,132 Q310,166 400,186", 0.7);
  return {
    sky: ["#1B2B4D", "#3F6690", "#B9C3C4", "#FBD9A8"],
    sun: { x: 312, y: 96, radius: 9, color: "#FFF8E6" },
    clouds: createDetail("#FFE8CC66", placeMotifs(drawCloud, "70,62,84 340,58,-62")),
    layers: [
      createLayer("#9A97B2", drawRidge("0,122 40,104 90,110 200,150 320,164 360,154 400,160")),
      createLayer(["#7B6E8E", "#9C8592", 150], cliff),
      createLayer(
        ["#FFE0AA", "#EBA772", 150],
        clipRight(cliff, "204,60 198,90 204,116 194,170", 1),
        drawPath(
          "140,70 164,80 160,104 166,140 146,140 148,102 M112,92 120,112 116,140 104,140",
          0.8,
        ),
      ),
      createLayer(
        "#A9726A99",
        drawStrokes(
          "216,64 214,100 218,142 M232,62 235,96 231,142 M248,62 252,100 250,140 M262,80 264,134",
          0.8,
          4,
        ),
      ),
      createDetail(
        "#7A566459",
        scatterWithin(drawStreak, drawPath("110,100 206,68 262,68 268,112 100,118"), 44, 24),
      ),
      createLayer(["#B67F5E", "#D3A470", 200], slopes),
      createLayer(
        "#7F5E66",
        drawPath(
          "60,134 120,138 170,132 200,138 176,162 168,150 136,180 128,158 88,186 84,160 30,188 0,190 0,160 M232,141 244,140 236,166 214,188 222,164 M268,135 276,136 284,166 274,186 272,160",
          0.9,
        ),
      ),
      createDetail("#6B4A4A40", drawStrata(slopes, "148,2 160,2.5")),
      createLayer("#F8EBD4", drawRidge("0,192 Q200,186 400,188", 0.3)),
      createLayer("#94804C", drawRidge("0,202 Q120,194 240,204 Q330,206 400,198", 0.3)),
      createDetail("#55593A", scatterWithin(drawShrub, drawBoxes("0,203,400,14"), 36, 4)),
      createLayer(
        "#41442F",
        drawRidge("0,220 Q200,228 400,214", 0.5),
        placeMotifs(drawAgave, "304,222,64 76,224,40"),
      ),
    ],
    foreground: [
      ...placeMotifs(drawOcotillo, "382,236,62"),
      ...placeMotifs(drawShrub, "18,238,18"),
    ],
  };
}
