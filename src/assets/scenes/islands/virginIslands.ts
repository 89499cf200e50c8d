import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBoxes,
  drawCloud,
  drawEllipses,
  drawForest,
  drawPalm,
  drawPath,
  drawPlane,
  drawRidge,
  drawShrub,
  drawWisps,
  placeMotifs,
  scatterAlong,
  translateShape,
} from "../kit";
import { drawArches, repeatShape } from "../motifs/architecture";
import { drawSailboat } from "../motifs/boats";

/** Trunk Bay and its cay from the overlook, with a sugar mill ruin. */
export function createVirginIslandsScene(): Scene {
  const cay = drawPath("172,168 Q184,152 202,150 Q222,146 238,166 Q204,172 172,168", 0.8);
  return {
    sky: ["#0F3563", "#2277BD", "#86CDEB", "#E4F7F3"],
    clouds: createLayer("#FFFFFFB3", placeMotifs(drawCloud, "96,74,110 306,58,-84")),
    layers: [
      createLayer(
        "#7FB2CC",
        drawRidge("0,122 Q40,102 76,112 Q110,100 160,124 Q210,104 250,108 Q320,88 400,110", 0.5),
      ),
      createLayer(["#1670B5", "#35D5D0", 196], drawPlane(124)),
      createLayer(
        "#9CF2DF",
        drawPath("280,148 C296,168 270,186 196,194 Q96,202 36,236 36,250 400,250 400,148"),
        drawEllipses("205,168,44,7"),
      ),
      createLayer(
        "#4A9488",
        drawPath("226,138 Q256,120 290,116 Q336,88 400,92 400,156 Q300,148 226,138", 0.9),
      ),
      createLayer(
        "#FFF4D6",
        drawPath("300,150 C322,170 280,196 206,206 Q126,212 80,244 400,244 400,150"),
      ),
      createLayer("#C9B48C", translateShape(cay, 0, 2)),
      createLayer(
        "#2F8055",
        cay,
        scatterAlong(drawShrub, "182,160 204,151 230,160", 7, 7),
        drawPath("276,151 320,134 400,116 400,250 150,250 230,222 306,196 324,168"),
        scatterAlong(drawShrub, "282,150 320,135 400,118", 16, 8),
        scatterAlong(drawShrub, "170,240 230,222 306,196 326,166", 18, 11),
      ),
      createDetail(
        "#62A85A",
        scatterAlong(drawShrub, "310,148 400,130", 9, 7),
        scatterAlong(drawShrub, "334,174 400,160", 7, 9),
        scatterAlong(drawShrub, "186,160 204,153 216,156", 4, 4),
      ),
      createLayer(
        "#FFFFFF",
        placeMotifs(drawSailboat, "120,166,30 78,146,15 166,138,11"),
        drawWisps("116,167,24,0.8"),
      ),
      createLayer("#D9AE80", drawPath("278,216 285,166 307,166 314,216", 0.4)),
      createLayer(
        "#96694F",
        drawPath("300,166 307,166 314,216 303,216"),
        repeatShape(drawBoxes("285,176,5,1 293,182,5,1"), 2, -1, 13),
      ),
      createLayer(
        "#174D40",
        drawArches("287,198,10,18 291,174,4,7"),
        drawForest(drawShrub, "170,244 260,222 400,214", 18, 13),
        placeMotifs(drawPalm, "334,216,52 256,228,-40"),
      ),
    ],
    foreground: placeMotifs(drawPalm, "16,238,108 390,236,-76"),
  };
}
