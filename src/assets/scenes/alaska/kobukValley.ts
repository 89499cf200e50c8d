import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawCloud,
  drawConifer,
  drawFacets,
  drawFarConifer,
  drawForest,
  drawPath,
  drawRidge,
  drawStrokes,
  drawWisps,
  placeMotifs,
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
      createDetail("#F6D5CB99", drawFacets(skyline, "right", 138)),
      createLayer("#7A7F8C", drawForest(drawFarConifer, "0,140 200,136 400,142", 90, 9)),
      createLayer(
        "#FBE0AC",
        drawRidge("0,156 Q50,150 86,138 Q160,156 250,150 Q300,146 334,136 Q370,148 400,150", 0),
      ),
      createLayer(
        "#DDAE8C",
        drawPath(
          "0,156 Q50,150 86,138 C70,152 110,160 60,178 0,182 M262,149 Q300,146 334,136 C318,148 346,156 312,166 Q290,160 262,149",
        ),
      ),
      createLayer(["#FBC674", "#E39A52"], drawRidge("0,200 Q110,192 170,166 Q290,194 400,176", 0)),
      createLayer("#B26F58", drawPath("0,200 Q110,192 170,166 C150,186 216,198 150,240 0,240")),
      createDetail(
        "#B9744A66",
        drawStrokes(
          "214,204 Q270,216 340,206 M206,212 Q250,224 310,217 M280,198 Q330,202 380,193",
          1.2,
          0.2,
        ),
      ),
      createDetail("#B26F5873", drawWisps("222,194,30,1.6 282,192,22,1.3")),
      createLayer(
        "#43262E",
        placeMotifs(drawCaribou, "234,194,56 292,191,38 168,169,32 128,183,26 92,192,22"),
      ),
      createLayer("#7E483F", drawRidge("0,218 Q90,210 180,230 Q300,234 400,212", 0)),
    ],
    foreground: placeMotifs(drawConifer, "14,238,70 34,238,44 366,236,42 386,236,72"),
  };
}
