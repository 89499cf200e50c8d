import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  createDetail,
  createLayer,
  drawBoxes,
  drawCloud,
  drawConifer,
  drawFacets,
  drawFarConifer,
  drawForest,
  drawGlitter,
  drawPath,
  drawPlane,
  drawRidge,
  drawRipple,
  drawStrata,
  placeMotifs,
  reflectShape,
  scatterWithin,
} from "../kit";

/** Wild Goose Island in Saint Mary Lake, between banded horns. */
export function createGlacierScene(): Scene {
  const farSkyline = "120,160 168,122 186,136 212,102 226,130 252,120 290,160";
  const leftLine = "0,92 26,70 54,92 92,56 112,84 132,98 150,134 196,174";
  const rightLine = "216,174 256,140 278,104 300,92 322,62 346,88 372,78 400,98";
  const walls = [...drawRidge(leftLine), ...drawRidge(rightLine)];
  const litFaces = clipAbove(
    [...drawFacets(leftLine, "right", 172), ...drawFacets(rightLine, "left", 172)],
    "0,174",
  );
  return {
    sky: ["#15223F", "#43567F", "#E0A283", "#FFDF9C"],
    sun: { x: 190, y: 112, radius: 12, color: "#FFF5D6" },
    clouds: createLayer("#FFCBA673", placeMotifs(drawCloud, "196,74,90 390,54,-50")),
    layers: [
      createLayer(["#9488A6", "#E5B79C", 174], drawRidge(farSkyline)),
      createDetail("#FFE6C9A6", drawFacets(farSkyline, "left", 150)),
      createLayer(["#37436A", "#5F6F8E", 174], walls),
      createLayer(["#F0A070", "#9A7C88"], litFaces),
      createDetail("#2A305440", drawStrata(walls, "84,2 100,3 116,2 130,3 146,2", 10)),
      createLayer(
        "#C9CCEA",
        drawPath(
          "88,66 84,86 66,108 76,86 M84,92 90,110 78,132 83,110 M24,76 22,94 6,112 15,94 M325,70 338,90 350,110 331,94 M330,102 340,118 350,136 333,122 M376,84 388,100 398,116 381,104",
          1.2,
        ),
      ),
      createLayer(
        "#264856",
        drawForest(drawFarConifer, "0,146 Q90,156 186,177", 44, 10),
        drawForest(drawFarConifer, "226,177 Q320,158 400,148", 42, 10),
      ),
      createLayer(["#FFD9A4", "#2C7A98", 206], drawPlane(175)),
      createLayer("#1B3F5C8C", reflectShape(walls, 175, 0.42)),
      createDetail(
        "#FFEBC499",
        drawGlitter(194, 176, 196),
        scatterWithin(drawRipple, drawBoxes("60,184,280,46"), 18, 30),
      ),
      createLayer(
        "#12303C",
        drawPath("186,207 196,201 218,200 234,207 210,209", 0.8),
        placeMotifs(drawConifer, "199,202,15 206,201,25 213,201,20 221,203,14"),
      ),
      createDetail(
        "#12303C66",
        drawPath("192,209 228,209 220,214 214,220 210,215 206,224 201,214"),
      ),
      createLayer(
        "#102C38",
        drawForest(drawConifer, "0,216 Q60,226 130,246", 10, 32),
        drawForest(drawConifer, "280,246 Q340,222 400,216", 9, 36),
      ),
    ],
    foreground: placeMotifs(drawConifer, "12,238,96 388,236,112 364,236,58"),
  };
}
