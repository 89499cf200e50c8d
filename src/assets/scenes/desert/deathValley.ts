import type { Scene, Shape } from "../../../types/scene";
import {
  clipAbove,
  createDetail,
  createLayer,
  drawBoulder,
  drawFacets,
  drawPlane,
  drawRidge,
  drawStrata,
  drawStrokes,
  drawWisps,
  outlineLine,
  placeMotifs,
} from "../kit";

/** Returns the ridges between the salt polygons, in perspective from the horizon at y 168. */
function drawSaltRidges(): Shape {
  const getCorner = (column: number, row: number, offset: number) => {
    const depth = 1.5 * 1.62 ** (row + offset + Math.sin(column * 5 + row) * 0.1);
    const x = 200 + (column + Math.sin(column * 3 + row * 7) * 0.2) * (7 + depth * 1.15);
    return [x, 168 + depth] as const;
  };
  return [2, 3, 4, 5, 6, 7].flatMap(row =>
    Array.from({ length: 17 }, (_, index) => (index - 8) * 2 + (row % 2)).flatMap(column => {
      const junction = getCorner(column, row, 0.7);
      const width = 0.3 * 1.38 ** row;
      return [
        getCorner(column, row, 0),
        getCorner(column - 1, row + 1, 0),
        getCorner(column + 1, row + 1, 0),
      ]
        .filter(corner => Math.abs(corner[0] - 200) < 290)
        .map(corner => outlineLine([junction, corner], width, width));
    }),
  );
}

/** The salt polygons of Badwater Basin, with Manly Beacon and the Panamint Range. */
export function createDeathValleyScene(): Scene {
  const skyline = "0,132 50,116 84,126 130,100 170,128 220,136 280,120 330,132 400,118";
  const badlandsLine =
    "196,172 226,152 240,156 270,122 284,88 296,112 310,134 332,124 352,142 376,128 400,142";
  const badlands = clipAbove(drawRidge(badlandsLine, 0.6), "196,172 400,178");
  return {
    sky: ["#341A40", "#96424E", "#F79450", "#FFDC8C"],
    sun: { x: 196, y: 112, radius: 20, color: "#FFF6D2" },
    clouds: createLayer("#FFC08A73", drawWisps("80,74,70,3.5 120,85,46,2.2 350,78,50,3")),
    layers: [
      createLayer(["#9E5274", "#E5967E", 168], drawRidge(skyline)),
      createDetail("#FFB98A59", drawFacets(skyline, "right", 164)),
      createLayer("#B36A74", drawRidge("0,146 40,150 90,160 150,168", 0.8)),
      createLayer(["#FBD2AC", "#8A6486", 238], drawPlane(168)),
      createLayer("#FFF5E8", drawSaltRidges()),
      createLayer("#8C4A4C", badlands),
      createLayer(
        ["#FFD07A", "#E08E54"],
        clipAbove(drawFacets(badlandsLine, "left", 176, 0.6), "196,172 400,178"),
      ),
      createDetail(
        "#5E2C3C59",
        drawStrata(badlands, "104,5 124,3 142,3", -40),
        drawStrokes(
          "272,134 252,170 M280,140 274,172 M296,128 302,172 M326,138 316,174 M372,142 360,176",
          0.5,
          2.4,
        ),
      ),
    ],
    foreground: placeMotifs(drawBoulder, "20,236,14 42,238,7 380,234,10"),
    isBarren: true,
    focusX: 218,
  };
}
