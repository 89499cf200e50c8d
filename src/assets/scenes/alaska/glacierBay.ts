import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBoulder,
  drawBoxes,
  drawCloud,
  drawConifer,
  drawFacets,
  drawPath,
  drawPlane,
  drawRidge,
  drawStreak,
  drawStrokes,
  drawWisps,
  placeMotifs,
  reflectShape,
  scatterWithin,
} from "../kit";
import { drawWhaleFluke } from "../motifs/animals";

/** The face of Margerie Glacier below the Fairweather Range, with a diving humpback. */
export function createGlacierBayScene(): Scene {
  const skyline =
    "0,104 36,80 70,98 118,58 150,84 172,76 226,40 262,78 290,68 334,100 366,84 400,102";
  const ice = drawPath(
    "44,186 48,150 56,142 60,148 70,134 78,144 88,136 92,142 104,128 112,140 122,132 130,138 138,124 148,136 158,130 164,138 178,122 186,134 196,128 204,136 214,126 224,138 236,124 244,136 254,132 262,140 274,128 282,142 294,136 302,146 314,138 324,148 336,144 346,156 352,186",
    0.5,
  );
  return {
    sky: ["#12304C", "#3C77A3", "#A5CFE0", "#E8F4F2"],
    clouds: createDetail("#FFFFFF59", placeMotifs(drawCloud, "60,56,80 330,48,-76")),
    layers: [
      createLayer("#86A9CC", drawRidge(skyline)),
      createLayer("#F4F8FB", drawFacets(skyline, "right", 150)),
      createLayer(
        "#C9E2EE",
        drawPath("50,160 Q110,120 170,114 Q200,110 214,102 Q250,116 290,120 350,160", 0.8),
      ),
      createDetail(
        "#7593B0",
        drawStrokes("212,106 Q196,120 150,134 M218,107 Q226,120 222,134", 0.3, 1.8),
      ),
      createLayer(
        "#35586F",
        drawRidge("0,100 28,108 62,126 92,140 100,190"),
        drawRidge("300,190 306,142 338,122 368,116 400,96"),
      ),
      createLayer(["#F3FCFF", "#5FC0DE"], ice),
      createLayer(
        "#3E9CCB",
        drawPath(
          "70,134 74,158 69,186 80,186 78,144 M104,128 107,152 102,186 115,170 112,140 M138,124 142,150 138,186 151,186 148,136 M178,122 181,148 176,176 188,186 186,134 M214,126 218,156 213,186 226,172 224,138 M236,124 240,160 246,182 244,136 M274,128 276,154 272,186 285,186 282,142 M314,138 317,164 314,186 326,180 324,148",
          0.9,
        ),
      ),
      createDetail("#FFFFFFA6", scatterWithin(drawStreak, drawBoxes("54,142,284,14"), 36, 28)),
      createLayer(["#3C8FA3", "#123F58"], drawPlane(184)),
      createDetail(["#BDEBF599", "#BDEBF500"], reflectShape(ice, 184, 0.6)),
      createLayer(
        "#E9F8FC",
        drawPath(
          "92,204 98,195 106,198 112,190 124,204 M150,194 155,189 166,194 M308,200 314,193 322,196 330,200 M64,214 70,210 80,214",
        ),
        drawWisps("250,223,30,1.6 200,185,150,1"),
      ),
      createLayer("#0C2638", placeMotifs(drawWhaleFluke, "250,223,30")),
    ],
    foreground: [
      ...placeMotifs(drawConifer, "14,238,84 386,236,60"),
      ...placeMotifs(drawBoulder, "40,238,12 362,236,10"),
    ],
  };
}
