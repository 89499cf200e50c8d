import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBoxes,
  drawBroadleaf,
  drawCloud,
  drawEllipses,
  drawFarBroadleaf,
  drawForest,
  drawPath,
  drawRidge,
  drawShrub,
  drawStrokes,
  placeMotifs,
} from "../kit";
import { drawArches, repeatShape } from "../motifs/architecture";
import { drawCanopy } from "../motifs/plants";

/** The tiled dome of the Quapaw on Bathhouse Row, with steam and the mountain tower. */
export function createHotSpringsScene(): Scene {
  const steam = placeMotifs(drawCanopy, "94,211,6 91,202,7 96,192,8 309,211,6 312,202,7 307,192,8");
  return {
    sky: ["#1B2B48", "#476A88", "#E2BFA6", "#FFE2B0"],
    sun: { x: 104, y: 92, radius: 12, color: "#FFF5DA" },
    clouds: createDetail("#FFE8D059", placeMotifs(drawCloud, "170,60,84 350,54,-56")),
    layers: [
      createLayer("#8FA79A", drawRidge("0,118 Q80,104 160,120 400,120", 0.5)),
      createLayer(
        "#3D5560",
        drawStrokes("282,100 285,62 M292,100 289,62 M283,92 290,82 284,74 289,66", 1.3),
        drawPath("279,56 287,50 295,56 294,63 280,63"),
      ),
      createLayer(
        ["#3F7460", "#7FA283", 180],
        drawForest(drawFarBroadleaf, "0,146 Q120,130 200,108 Q290,80 400,118", 64, 8),
      ),
      createDetail(
        "#3A6B58",
        drawForest(drawShrub, "0,160 Q140,146 240,128 Q320,120 400,140", 40, 8),
      ),
      createDetail(
        ["#FFFFFF1A", "#FFFFFFB3"],
        placeMotifs(
          drawCanopy,
          "142,158,11 136,144,12 144,128,13 258,158,10 264,144,11 256,130,12",
        ),
      ),
      createLayer("#C9805A", drawBoxes("20,156,84,50 296,150,84,56")),
      createLayer(
        "#FFF1D8",
        drawBoxes("112,166,176,40 178,140,44,28 108,158,22,48 270,158,22,48 196,108,8,9"),
        repeatShape(drawBoxes("28,166,3,38 304,160,3,44"), 6, 13),
        drawBoxes("18,160,88,4 294,154,88,4"),
      ),
      createLayer("#EDB040", drawPath("178,140 C178,108 222,108 222,140 M195,108 200,101 205,108")),
      createLayer(
        "#1F8F94",
        drawPath(
          "179,133 185,127 190,133 195,127 200,133 205,127 210,133 215,127 221,133 222,139 178,139",
        ),
        repeatShape(drawArches("184,145,5,10"), 4, 9),
      ),
      createLayer(
        "#B3452F",
        drawPath(
          "128,168 132,160 178,160 178,168 M222,168 222,160 268,160 272,168 M105,159 119,150 133,159 M267,159 281,150 295,159 M16,157 28,147 96,147 108,157 M292,151 304,141 372,141 384,151",
        ),
      ),
      createLayer(
        "#5A4048",
        repeatShape(drawArches("135,177,11,25 221,177,11,25"), 3, 16.5),
        drawArches("189,172,22,32 115,170,8,14 277,170,8,14"),
        repeatShape(drawBoxes("34,170,7,12 34,188,7,12 310,166,7,12 310,186,7,12"), 5, 13),
      ),
      createDetail(
        "#FFD37A",
        repeatShape(drawArches("137,180,7,12 223,180,7,12"), 3, 16.5),
        drawArches("193,176,14,14"),
      ),
      createLayer(
        "#315A48",
        drawForest(drawShrub, "0,208 176,208", 18, 7),
        drawForest(drawShrub, "224,208 400,208", 18, 7),
        drawBoxes("170,206,60,54"),
      ),
      createLayer("#D9BE9A", drawPath("186,205 214,205 240,244 160,244")),
      createLayer("#4FB8B4", drawEllipses("94,216,24,4 309,216,22,4")),
      createDetail(["#FFFFFF59", "#FFFFFFE6"], steam),
    ],
    foreground: placeMotifs(drawBroadleaf, "6,238,60 396,236,56"),
  };
}
