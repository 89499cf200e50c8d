import type { Scene, Shape } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBoxes,
  drawBroadleaf,
  drawDot,
  drawEllipses,
  drawFarBroadleaf,
  drawForest,
  drawPath,
  drawPine,
  drawRidge,
  drawShrub,
  drawStreak,
  drawWisps,
  placeMotifs,
  scatterWithin,
} from "../kit";

function drawCondor(): Shape {
  return drawPath(
    "0,-9 4,-5 22,-9 40,-13 52,-18 45,-10 54,-12 46,-6 54,-6 45,-2 51,0 38,3 20,6 6,7 8,16 -8,16 -6,7 -20,6 -38,3 -51,0 -45,-2 -54,-6 -46,-6 -54,-12 -45,-10 -52,-18 -40,-13 -22,-9 -4,-5",
  );
}

function bankShape(shape: Shape): Shape {
  return shape.map(polygon => polygon.map(([x, y]) => [x + y * 0.25, y * 1.15 - x * 0.22]));
}

/** A California condor over the volcanic spires of the High Peaks. */
export function createPinnaclesScene(): Scene {
  const spires = drawRidge(
    "50,204 76,172 82,146 90,136 100,140 104,158 112,150 114,122 122,108 132,112 136,128 142,104 152,84 164,78 174,86 180,104 188,98 196,106 200,140 210,152 216,130 226,122 236,130 240,150 250,144 260,150 266,172 280,162 292,170 300,186 340,204",
    1.1,
  );
  const litFaces = drawPath(
    "76,172 82,146 90,136 92,156 86,170 90,196 62,196 M112,150 114,122 122,108 125,130 120,148 126,170 116,198 102,186 M136,128 142,104 152,84 164,78 160,104 166,122 156,146 162,172 150,198 134,190 140,156 M180,104 188,98 188,126 192,150 182,196 174,170 180,138 M210,152 216,130 226,122 224,146 228,168 220,198 202,190 M240,150 250,144 248,170 252,196 236,192 M266,172 280,162 280,196 262,194",
    1.1,
  );
  return {
    sky: ["#14304A", "#3C7089", "#D5C9A0", "#FBD88E"],
    sun: { x: 84, y: 104, radius: 14, color: "#FFF6D6" },
    clouds: createLayer("#FFF1CC59", drawWisps("60,70,48,3 340,122,50,3.5")),
    layers: [
      createLayer(
        "#B5A994",
        drawRidge("0,150 Q50,136 110,156 Q250,166 320,146 Q360,138 400,152", 0.4),
      ),
      createLayer(
        "#A98270",
        drawRidge(
          "0,176 22,168 28,150 Q34,142 40,152 46,170 300,180 322,166 326,148 Q333,138 340,150 346,168 356,160 Q362,152 368,164 400,180",
          0.5,
        ),
      ),
      createLayer(["#7E4440", "#8C6654", 205], spires),
      createLayer(["#F0A868", "#C98A5C"], litFaces),
      createDetail(
        "#47242859",
        scatterWithin(
          drawStreak,
          drawPath("116,126 160,90 194,112 196,150 256,156 256,170 84,170"),
          40,
          22,
        ),
      ),
      createLayer(
        "#6F7C46",
        drawForest(drawFarBroadleaf, "0,186 Q90,190 180,198 Q290,186 400,192", 70, 9),
      ),
      createLayer(
        "#36523A",
        drawForest(drawShrub, "0,206 Q120,226 220,220 Q320,206 400,210", 30, 12),
        placeMotifs(drawBroadleaf, "318,214,36 66,216,30"),
      ),
      createDetail("#FFA63A", scatterWithin(drawDot, drawBoxes("170,224,200,12"), 44, 2.6)),
      createLayer(
        "#1C1C26",
        placeMotifs(() => bankShape(drawCondor()), "268,88,80 336,108,24"),
      ),
      createLayer(
        "#F7EFE2",
        placeMotifs(
          () => bankShape(drawPath("-6,-3 -36,-9 -22,0 -6,2 M6,-3 36,-9 22,0 6,2")),
          "268,88,80",
        ),
      ),
      createDetail("#F08A6C", drawEllipses("266,80,2,2.6")),
    ],
    foreground: [...placeMotifs(drawPine, "18,238,96"), ...placeMotifs(drawShrub, "380,234,22")],
    focusX: 206,
  };
}
