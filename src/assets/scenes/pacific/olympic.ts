import type { Scene } from "../../../types/scene";
import {
  clipLeft,
  clipRight,
  createDetail,
  createLayer,
  drawBird,
  drawBoulder,
  drawBoxes,
  drawConifer,
  drawFarConifer,
  drawForest,
  drawGlitter,
  drawPath,
  drawPlane,
  drawRidge,
  drawStreak,
  drawStrokes,
  drawWisps,
  placeMotifs,
  reflectShape,
  scatterWithin,
} from "../kit";

/** The wooded sea stacks of Ruby Beach at dusk. */
export function createOlympicScene(): Scene {
  const stacks = drawPath(
    "196,196 204,168 208,132 216,108 236,100 258,104 270,122 274,156 286,178 292,196 262,196 260,178 Q252,160 244,178 242,196 M102,190 110,166 114,138 121,128 127,142 130,166 142,190 M156,188 162,174 169,170 178,188",
    1,
  );
  const trees = placeMotifs(
    drawConifer,
    "218,110,26 228,106,40 239,103,48 250,105,36 260,110,28 121,131,12",
  );
  return {
    sky: ["#151C3C", "#454F80", "#C9909E", "#FFCFA0"],
    sun: { x: 168, y: 146, radius: 15, color: "#FFF0CF" },
    hasStars: true,
    clouds: createLayer("#F7BDB066", drawWisps("90,92,70,4 130,103,50,2.5 330,82,56,4")),
    layers: [
      createLayer(
        "#9A86A3",
        drawForest(drawFarConifer, "270,166 Q330,134 400,128", 30, 10),
        drawPath("36,166 44,150 54,148 62,166 M72,166 76,157 82,166", 1),
      ),
      createLayer(["#D9A4A0", "#3C4F7A", 226], drawPlane(164)),
      createLayer("#FFE9C6CC", drawGlitter(166, 164, 216)),
      createLayer("#252B4D66", reflectShape(stacks, 193, 0.42)),
      createLayer("#2A2F50", stacks, trees),
      createLayer(
        "#A3707A",
        clipLeft(clipRight(stacks, "190,0"), "226,102 218,132 220,160 208,196", 1.2),
        clipRight(clipLeft(stacks, "150,0"), "121,128 123,160 132,190", 1),
      ),
      createDetail("#141A3666", scatterWithin(drawStreak, drawBoxes("226,112,42,44"), 14, 26)),
      createLayer(
        "#FFF1E6BF",
        drawWisps("120,191,34,1.6 218,197,36,1.8 282,197,26,1.6 50,202,60,1.6"),
        drawStrokes("0,216 Q70,208 140,216 Q220,224 290,212 Q340,206 400,210", 1, 3),
      ),
      createLayer(
        "#1C2542",
        drawForest(drawConifer, "326,204 342,178 366,162 400,154", 9, 40),
        drawRidge("0,226 Q160,234 290,220 326,202 340,204", 0),
      ),
      createDetail(
        "#9A8C9C",
        drawStrokes("226,232 296,222 M280,224 290,213 M262,227 268,219 M306,228 350,230", 4, 1.6),
      ),
      createDetail("#2A2F50", placeMotifs(drawBird, "70,124,11 88,116,8 300,112,8")),
    ],
    foreground: [
      ...placeMotifs(drawBoulder, "16,236,20 42,238,10"),
      ...placeMotifs(drawConifer, "392,236,100"),
    ],
  };
}
