import type { Scene } from "../../../types/scene";
import {
  clipLeft,
  clipRight,
  createDetail,
  createLayer,
  drawBoxes,
  drawBroadleaf,
  drawBroadleafTrunk,
  drawCloud,
  drawFarBroadleaf,
  drawForest,
  drawGrass,
  drawPath,
  drawPlane,
  drawRidge,
  drawStrata,
  drawStreak,
  drawStrokes,
  placeMotifs,
  scatterWithin,
} from "../kit";

/** Capitol Dome and the red cliffs of the Waterpocket Fold, over the barn and orchards of Fruita. */
export function createCapitolReefScene(): Scene {
  const domes = drawRidge(
    "20,130 Q50,88 84,104 Q104,110 116,118 Q136,112 146,84 Q156,62 172,58 178,50 184,58 Q204,66 212,90 Q220,110 240,112 Q266,82 292,100 330,130",
    0.3,
  );
  const cliffs = drawRidge(
    "0,112 54,114 60,126 120,130 190,134 226,128 232,114 262,110 266,98 276,100 280,90 292,92 296,100 330,96 336,104 400,98",
    0.8,
  );
  const orchard = "22,214,30 54,216,32 88,215,28 170,212,24 196,210,20 330,216,32 366,214,30";
  return {
    sky: ["#0F2C4C", "#2A6A94", "#94C6D2", "#F2EBCB"],
    clouds: createLayer("#FFFFFF99", placeMotifs(drawCloud, "66,70,76 300,62,-84")),
    layers: [
      createLayer("#FBE9C4", domes),
      createLayer(
        "#CFAE9C",
        clipLeft(clipRight(domes, "178,50 188,72 190,98 204,134", 0.6), "240,0"),
        drawPath("68,101 84,104 Q104,110 116,118 110,134 84,134 Q82,112 68,101"),
      ),
      createDetail("#B88E7859", drawStrata(domes, "70,1 82,1.4 95,1 106,1.4 118,1", 36)),
      createLayer(["#DD7440", "#B5503A", 170], cliffs),
      createLayer(
        "#8A343480",
        scatterWithin(
          drawStreak,
          drawPath("0,114 54,116 60,128 226,134 236,114 400,100 400,124 230,142 0,136"),
          70,
          24,
        ),
        drawPath(
          "292,92 296,100 300,150 286,150 M54,114 60,126 64,160 48,160 M330,96 336,104 342,150 326,150",
          0.8,
        ),
      ),
      createLayer(
        "#A9A095",
        drawRidge(
          "0,156 30,148 56,160 90,152 130,164 170,156 214,164 254,146 284,154 318,140 354,150 400,138",
          0.7,
        ),
      ),
      createLayer("#8A4A42", drawRidge("0,170 60,168 130,176 210,174 290,166 400,158", 0.7)),
      createLayer("#3F6B3E", drawForest(drawFarBroadleaf, "0,192 Q200,196 400,188", 44, 17)),
      createLayer(["#A9BE58", "#4C7A3C", 238], drawPlane(200)),
      createLayer("#F9CBD2", placeMotifs(drawBroadleaf, orchard)),
      createDetail("#5C4238", placeMotifs(drawBroadleafTrunk, orchard)),
      createLayer("#A5805E", drawPath("222,220 222,198 240,178 258,198 258,220")),
      createLayer(
        "#5C4238",
        drawPath("258,220 258,198 302,198 302,218"),
        drawBoxes("233,204,14,16 237,190,6,6"),
      ),
      createLayer(
        "#33292C",
        drawPath("240,176 286,178 307,200 258,200"),
        drawStrokes("219,200 240,177", 2.4),
      ),
      createDetail(
        "#33292C",
        drawStrokes(
          "150,222 222,216 M302,216 400,224 M160,217 160,227 M180,215 180,225 M200,214 200,223 M324,214 324,223 M348,216 348,225 M372,218 372,227",
          1.1,
        ),
      ),
    ],
    foreground: [
      ...placeMotifs(drawBroadleaf, "396,238,78"),
      ...placeMotifs(drawGrass, "16,236,22"),
    ],
    focusX: 206,
  };
}
