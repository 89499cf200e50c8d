import type { Scene, Shape } from "../../../types/scene";
import {
  createLayer,
  createLobes,
  drawConifer,
  drawEllipses,
  drawFarConifer,
  drawForest,
  drawPath,
  drawRidge,
  drawStrokes,
  drawWisps,
  placeMotifs,
} from "../kit";
import type { Random } from "../kit/random";
import { drawBison } from "../motifs/animals";

function drawPuff(random: Random): Shape {
  return [createLobes(random, [0, 0], 56, 50)];
}

/** Old Faithful erupting on a cold morning, with bison on the sinter plain. */
export function createYellowstoneScene(): Scene {
  const column = drawPath(
    "195,196 Q192,150 182,110 Q178,84 192,64 212,62 Q224,90 218,120 Q208,160 207,196",
    1.2,
  );
  const billows = placeMotifs(
    drawPuff,
    "201,60,26 190,76,24 213,76,26 186,96,20 214,98,24 188,116,14 213,120,16 192,136,9 209,140,10 187,192,14 215,192,16 201,188,18",
  );
  const drift = placeMotifs(
    drawPuff,
    "226,68,36 250,76,34 274,84,28 296,92,18 234,98,44 262,104,30 226,126,34 246,124,24 220,150,24 215,172,18 232,190,16",
  );
  return {
    sky: ["#122B4A", "#35688F", "#9FC0C8", "#FBDFA4"],
    sun: { x: 104, y: 128, radius: 15, color: "#FFF4CC" },
    clouds: createLayer("#FFF4DC59", drawWisps("70,84,54,4 96,94,36,2.5 350,70,40,3")),
    layers: [
      createLayer(
        "#8FA9AE",
        drawRidge("0,148 Q50,136 120,154 Q220,156 300,138 Q350,132 400,146", 0.4),
      ),
      createLayer(
        "#52807F",
        drawForest(drawFarConifer, "0,166 Q120,174 220,170 Q320,156 400,162", 90, 11),
      ),
      createLayer("#2B5A5A", drawForest(drawFarConifer, "0,184 Q200,194 400,182", 70, 17)),
      createLayer(
        ["#EBD8B0", "#96744C", 240],
        drawRidge("0,196 120,198 Q170,196 190,192 212,192 Q240,198 290,198 400,194", 0),
      ),
      createLayer(["#DCE6F0F2", "#DCE6F066"], drift),
      createLayer("#FFFBEF", column, billows),
      createLayer(
        "#C9D9E8",
        drawStrokes(
          "202,186 Q203,140 210,108 M198,166 Q196,130 192,100 M201,140 Q200,110 202,76",
          0.3,
          2.2,
        ),
      ),
      createLayer(
        "#C9B08E",
        drawPath("168,203 186,196 194,193 208,193 218,197 240,204 204,206", 0.8),
      ),
      createLayer(
        "#DE9040",
        drawPath(
          "190,205 150,209 96,219 60,221 104,223 160,213 200,208 206,218 170,222 164,227 200,232 250,229 256,223 220,217 210,205",
          1,
        ),
      ),
      createLayer("#F2D15C", drawEllipses("210,225,35,5.2")),
      createLayer("#2FA5BD", drawEllipses("210,225,27,3.8")),
      createLayer("#3A2620", placeMotifs(drawBison, "296,222,-27 342,212,-17 70,208,13")),
    ],
    foreground: placeMotifs(drawConifer, "12,238,110 36,238,64 390,236,92"),
    focusX: 212,
  };
}
