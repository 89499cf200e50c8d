import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createGlow,
  createLayer,
  drawBird,
  drawBoulder,
  drawBoxes,
  drawCloud,
  drawConifer,
  drawGlitter,
  drawPath,
  drawPlane,
  drawRidge,
  drawStrokes,
  drawWisps,
  placeMotifs,
  scatterAlong,
} from "../kit";

/** Bass Harbor Head Light on its pink granite ledges. */
export function createAcadiaScene(): Scene {
  const cliff = drawRidge(
    "150,240 166,214 188,208 196,190 214,184 220,164 236,158 240,146 300,144 400,136",
    0.8,
  );
  return {
    sky: ["#12304E", "#42708F", "#E5AFA4", "#FFDDB0"],
    sun: { x: 126, y: 146, radius: 18, color: "#FFF5D9" },
    clouds: createLayer("#FFE0D273", placeMotifs(drawCloud, "84,92,96 200,68,-56")),
    layers: [
      createLayer("#8D93A8", drawRidge("0,150 Q30,140 70,160 170,160 Q200,146 240,152", 0)),
      createLayer(["#7FB0B4", "#1C5068", 232], drawPlane(159)),
      createLayer("#FFEBC9CC", drawGlitter(126, 160, 212)),
      createLayer("#1B4450", scatterAlong(drawConifer, "296,146 400,138", 13, 64)),
      createLayer(["#7A5560", "#33324A", 236], cliff),
      createLayer(
        "#A8706C",
        drawPath(
          "240,146 300,144 292,168 304,188 276,200 280,222 250,240 150,240 166,214 188,208 196,190 214,184 220,164 236,158",
          0.8,
        ),
      ),
      createLayer(
        "#F2B596",
        drawPath(
          "240,146 300,144 282,151 250,153 246,162 236,158 M220,164 236,158 268,164 232,169 228,186 214,184 M196,190 214,184 256,190 208,196 202,211 188,208 M166,214 188,208 236,216 180,221 170,240 150,240 M256,176 294,172 280,180 M236,204 276,200 262,208",
          0.8,
        ),
      ),
      createDetail(
        "#33283E80",
        drawStrokes(
          "270,152 266,172 M250,168 246,188 M276,182 270,200 M228,196 222,214 M250,210 246,236 M204,220 198,238 M318,150 322,184 M346,156 342,206 M304,188 372,180 M280,220 356,208",
          2.4,
          0.6,
        ),
      ),
      createGlow("#FFE9A0CC", 258, 96, 30),
      createLayer(
        "#FFF7EA",
        drawPath(
          "246,147 249,104 267,104 270,147 M270,147 270,131 284,131 284,122 297,110 310,122 310,146",
        ),
      ),
      createLayer(
        "#C2BCCB",
        drawPath("261,104 267,104 270,147 262,147 M270,136 284,136 284,147 270,147"),
      ),
      createLayer(
        "#FF6B52",
        drawBoxes("252,91,12,11"),
        drawPath("270,132 272,127 284,127 284,132"),
      ),
      createLayer(
        "#1E2636",
        drawPath("249,91 257,83 257,79 259,79 259,83 267,91"),
        drawStrokes("281,124 297,109 313,124", 2.6),
        drawBoxes(
          "245,102,26,3 245,97,26,0.8 245,97,1,5 270,97,1,5 251,91,1.2,11 257.4,91,1.2,11 263.8,91,1.2,11 254,118,3,6 294,124,6,8",
        ),
        placeMotifs(drawBoulder, "74,206,9 92,208,4"),
        placeMotifs(drawBird, "176,112,11 194,104,8"),
      ),
      createDetail(
        "#FFFFFFB3",
        drawWisps("78,208,26,1.4 140,226,24,2 160,211,16,1.4 40,222,34,1.2"),
      ),
    ],
    foreground: [
      ...placeMotifs(drawConifer, "390,236,108"),
      ...placeMotifs(drawBoulder, "16,236,16 40,238,8"),
    ],
    focusX: 216,
  };
}
