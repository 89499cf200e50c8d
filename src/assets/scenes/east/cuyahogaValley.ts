import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBoulder,
  drawBoxes,
  drawBroadleaf,
  drawCloud,
  drawForest,
  drawPath,
  drawPlane,
  drawRidge,
  drawRipple,
  drawShrub,
  drawStrata,
  drawStreak,
  drawWisps,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";

/** Brandywine Falls fanning over shale ledges in autumn. */
export function createCuyahogaValleyScene(): Scene {
  const falls = drawPath(
    "176,104 232,104 238,124 246,128 250,148 260,154 264,176 274,182 278,202 138,202 142,182 150,176 154,154 164,148 166,128 174,122",
    0.4,
  );
  const gorge = drawRidge("0,92 90,98 170,106 236,106 320,96 400,92", 0.7);
  return {
    sky: ["#23304F", "#5A7396", "#F2D3A8", "#FFE9B8"],
    clouds: createDetail("#FFEBD059", placeMotifs(drawCloud, "200,50,84")),
    layers: [
      createLayer("#E9B56E", drawForest(drawBroadleaf, "0,108 400,108", 22, 40)),
      createLayer(["#6E4C44", "#33303A", 200], gorge),
      createDetail(
        "#B98A6266",
        drawStrata(gorge, "112,2.5 124,1.5 134,2 148,2.5 160,1.5 174,2 186,1.5"),
      ),
      createLayer(["#FFFFFF", "#A9D2DC"], falls),
      createLayer(
        "#5F8A9CA6",
        scatterAlong(drawStreak, "180,106 230,106", 9, 17),
        scatterAlong(drawStreak, "168,127 244,127", 14, 20),
        scatterAlong(drawStreak, "156,152 258,152", 19, 22),
        scatterAlong(drawStreak, "144,179 272,179", 24, 18),
      ),
      createDetail("#FFFFFF", drawWisps("205,128,42,1.8 207,153,55,2 208,180,68,2.2")),
      createLayer(["#6FA6A8", "#1F4650"], drawPlane(202)),
      createLayer(
        "#F4FCFA",
        scatterAlong(drawShrub, "136,203 280,203", 16, 7),
        drawWisps("208,210,66,1.2 220,218,40,1"),
      ),
      createLayer(
        "#C9502C",
        placeMotifs(drawBroadleaf, "112,116,74 304,112,80 20,112,76"),
        scatterAlong(drawShrub, "0,150 70,170 110,200", 7, 22),
      ),
      createLayer(
        "#F0A232",
        placeMotifs(drawBroadleaf, "64,124,84 354,124,90"),
        scatterAlong(drawShrub, "306,200 350,166 400,150", 7, 20),
        scatterWithin(drawRipple, drawBoxes("60,208,280,20"), 14, 8),
      ),
      createLayer(
        "#2D2730",
        placeMotifs(drawBoulder, "96,216,15 290,218,12 320,220,20 60,220,22"),
        drawRidge("0,186 50,200 80,226 90,250"),
        drawRidge("320,250 340,206 400,184"),
      ),
    ],
    foreground: placeMotifs(drawShrub, "16,238,24 386,236,22"),
  };
}
