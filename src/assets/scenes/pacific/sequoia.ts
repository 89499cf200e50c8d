import type { Scene } from "../../../types/scene";
import {
  clipLeft,
  clipRight,
  createDetail,
  createLayer,
  drawBoxes,
  drawConifer,
  drawForest,
  drawPath,
  drawRidge,
  drawShrub,
  drawStreak,
  drawStrokes,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";

/** The cinnamon trunk of the General Sherman Tree, in the Giant Forest. */
export function createSequoiaScene(): Scene {
  const giant = drawPath(
    "184,-420 180,60 Q178,170 168,200 Q162,218 146,228 200,232 290,228 Q272,216 266,196 Q256,160 254,60 248,-420",
  );
  const neighbors = drawPath(
    "66,-420 62,130 Q62,196 50,216 108,216 Q96,196 96,130 92,-420 M318,-420 316,130 Q316,194 306,214 358,214 Q348,194 347,130 344,-420",
  );
  const foliage = placeMotifs(
    drawShrub,
    "150,52,34 116,26,40 286,40,-38 322,14,40 40,44,38 376,60,-30 70,-16,44 0,4,44 392,-6,50 142,-34,46 290,-46,48 20,-70,54 356,-80,50 110,-96,50",
  );
  return {
    sky: ["#0B2220", "#2A5444", "#9DB074", "#F5DF9A"],
    layers: [
      createLayer(
        "#7C9A6C80",
        drawStrokes(
          "24,210 26,-420 M124,210 122,-420 M146,210 148,-420 M288,210 286,-420 M380,210 378,-420",
          13,
          6,
        ),
        scatterAlong(drawConifer, "0,200 400,200", 22, 76),
      ),
      createLayer("#557F58", drawForest(drawConifer, "0,202 Q200,196 400,204", 26, 38)),
      createLayer(
        "#4F2A1C",
        drawStrokes(
          "184,74 Q156,74 150,46 M252,62 Q284,62 286,36 M70,66 Q44,62 40,40 M344,80 Q370,78 376,56",
          8,
          4,
        ),
      ),
      createLayer("#7E4A32", neighbors),
      createLayer(
        "#BC7A46",
        clipLeft(neighbors, "74,-420 71,180 66,216"),
        clipLeft(clipRight(neighbors, "200,0"), "326,-420 325,180 321,216"),
      ),
      createDetail(
        ["#FFF0B000", "#FFF0B066"],
        drawPath(
          "0,10 24,10 170,214 112,214 M84,10 96,10 200,170 190,200 M250,70 262,50 388,214 340,214",
        ),
      ),
      createLayer("#35603F", drawRidge("0,214 Q100,208 200,216 Q300,208 400,214", 0)),
      createLayer("#7E331E", giant),
      createLayer("#D9733699", clipLeft(giant, "206,-420 205,60 207,150 200,200 190,232", 0.5)),
      createLayer(
        "#3B171299",
        drawStrokes(
          "176,228 Q192,190 192,20 M208,230 Q216,160 214,-60 M238,230 Q230,170 230,0 M264,228 Q244,190 243,-40",
          4,
          0.4,
        ),
        drawPath("212,231 Q220,212 223,186 Q228,214 236,231"),
      ),
      createDetail("#3B171259", scatterWithin(drawStreak, drawBoxes("184,-20,68,190"), 44, 44)),
      createLayer("#1B4632", foliage),
      createDetail(
        "#3A6E44",
        placeMotifs(
          drawShrub,
          "128,-28,18 276,-40,18 56,-10,17 134,58,15 164,56,12 100,30,16 272,46,14 304,42,13 24,50,15 366,66,12",
        ),
      ),
      createDetail(["#0A1C1A", "#0A1C1A00"], drawBoxes("0,-190,400,240")),
      createDetail("#0A1C1A", drawBoxes("0,-420,400,231")),
      createLayer(
        "#D8B779",
        drawStrokes(
          "160,226 Q220,234 296,225 M160,231 Q220,239 296,230 M168,223 168,236 M196,226 196,238 M226,226 226,238 M256,225 256,238 M286,222 286,236",
          1.3,
        ),
      ),
    ],
    foreground: placeMotifs(drawConifer, "12,238,78 390,236,66 364,236,40"),
    focusX: 208,
  };
}
