import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  clipBelow,
  createDetail,
  createLayer,
  drawConifer,
  drawEllipses,
  drawFacets,
  drawFarConifer,
  drawForest,
  drawPath,
  drawPlane,
  drawRidge,
  drawRipple,
  drawWisps,
  placeMotifs,
  scatterWithin,
} from "../kit";

/** Turquoise Diablo Lake, under the glaciers of Colonial and Pyramid Peaks. */
export function createNorthCascadesScene(): Scene {
  const skyline =
    "0,104 28,84 48,98 78,62 96,84 112,74 140,108 172,92 190,108 222,70 238,90 252,82 276,104 310,58 330,86 352,76 400,110";
  const range = drawRidge(skyline, 1.3);
  const snowline =
    "0,104 44,112 62,98 80,122 100,102 124,124 170,110 204,122 220,100 240,126 262,108 290,124 308,94 330,122 352,100 400,116";
  const litFaces = drawFacets(skyline, "right", 150, 1.3);
  return {
    sky: ["#132638", "#3D5F78", "#BCD0D2", "#F3EFDC"],
    clouds: createLayer("#FFFFFF59", drawWisps("160,66,52,4 184,75,36,2.5 370,56,44,3")),
    layers: [
      createLayer(["#364E66", "#8FB0B4", 168], range),
      createLayer(
        "#9FBAD0",
        clipAbove(clipBelow(range, "0,92 70,84 112,90 222,88 310,78 400,96", 2), snowline, 1.5),
      ),
      createLayer("#C9C8BC80", litFaces),
      createLayer("#FFFDF2", clipAbove(litFaces, snowline, 1.5)),
      createLayer("#54868A", drawForest(drawFarConifer, "130,172 Q260,142 400,116", 60, 8)),
      createLayer("#3A6E70", drawForest(drawFarConifer, "0,116 Q110,132 214,172", 54, 10)),
      createDetail("#FFFFFF80", drawWisps("80,140,74,4 300,146,80,4 200,156,44,2.5")),
      createLayer(["#7FE6D2", "#12929A", 236], drawPlane(170)),
      createDetail("#0F6A7240", drawPath("0,170 212,170 Q120,188 0,200 M230,170 400,170 400,196")),
      createLayer(
        "#1E5354",
        clipAbove(
          drawForest(drawFarConifer, "244,188 Q320,164 400,152", 34, 15),
          "240,189 400,198",
        ),
        clipAbove(drawForest(drawFarConifer, "0,168 Q70,172 138,194", 30, 15), "0,204 140,195"),
        drawEllipses("206,203,20,3 246,211,9,2"),
        placeMotifs(
          drawConifer,
          "194,203,14 202,203,21 210,203,18 218,203,12 244,211,12 249,211,9",
        ),
      ),
      createDetail(
        "#E3FFF680",
        scatterWithin(drawRipple, drawPath("170,176 236,176 320,226 130,226"), 16, 26),
      ),
      createLayer(
        "#10383E",
        drawForest(drawConifer, "0,216 Q60,224 120,246", 9, 34),
        drawForest(drawConifer, "270,246 Q340,222 400,214", 10, 36),
      ),
    ],
    foreground: placeMotifs(drawConifer, "10,238,120 366,236,70 392,236,112"),
  };
}
