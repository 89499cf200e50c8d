import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  createDetail,
  createLayer,
  drawCloud,
  drawConifer,
  drawFacets,
  drawFarBroadleaf,
  drawFarConifer,
  drawForest,
  drawPath,
  drawRidge,
  drawStrokes,
  placeMotifs,
  scatterAlong,
} from "../kit";
import { drawCaribou } from "../motifs/animals";

/** Caribou crossing the Great Kobuk Sand Dunes. */
export function createKobukValleyScene(): Scene {
  const skyline = "0,122 44,100 84,116 132,92 176,114 226,102 270,118 330,94 400,120";
  return {
    sky: ["#1F2C55", "#5273A6", "#EBC3A6", "#FFE6B8"],
    sun: { x: 276, y: 84, radius: 14, color: "#FFF4D2" },
    clouds: createDetail("#FFE9D059", placeMotifs(drawCloud, "96,62,96 352,50,-54")),
    layers: [
      createLayer(["#8A85B2", "#DDB9B0", 150], drawRidge(skyline)),
      createLayer("#FBE6DE", clipAbove(drawFacets(skyline, "right", 140), "0,116 400,114", 2)),
      createLayer("#6C7880", drawForest(drawFarConifer, "0,144 200,140 400,146", 90, 10)),
      createDetail("#E3AA45", scatterAlong(drawFarBroadleaf, "0,150 400,152", 50, 6)),
      createLayer(
        "#F8D79C",
        drawRidge("0,160 Q50,142 96,146 Q170,166 250,156 Q300,138 330,142 Q370,152 400,154", 0),
      ),
      createLayer(
        "#CE9A7C",
        drawPath(
          "0,160 Q50,142 96,146 Q76,158 104,176 0,180 M250,156 Q300,138 330,142 Q310,154 334,176 250,176",
        ),
      ),
      createLayer(
        ["#FBCB7C", "#E39A52"],
        drawRidge("0,196 Q80,176 150,164 Q190,158 220,166 Q310,186 400,178", 0),
      ),
      createLayer(
        "#B26F58",
        drawPath("0,196 Q80,176 150,164 Q172,160 188,161 C140,178 200,196 130,226 0,240"),
      ),
      createDetail(
        "#B9744A66",
        drawStrokes(
          "230,184 Q270,196 330,194 M214,194 Q260,208 340,204 M206,206 Q240,216 290,215",
          1.2,
          0.2,
        ),
      ),
      createLayer(
        "#43262E",
        placeMotifs(
          drawCaribou,
          "214,166,36 168,163,27 134,168,24 104,174,21 80,179,17 262,176,29",
        ),
      ),
      createLayer("#7E483F", drawRidge("0,218 Q90,206 180,226 Q300,232 400,206", 0)),
    ],
    foreground: placeMotifs(drawConifer, "14,238,70 34,238,44 366,236,42 386,236,72"),
  };
}
