import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBoxes,
  drawCloud,
  drawEllipses,
  drawForest,
  drawPath,
  drawPine,
  drawRidge,
  drawShrub,
  drawStrata,
  drawStreak,
  drawStrokes,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";

/** Cliff Palace in its sandstone alcove, in the evening sun. */
export function createMesaVerdeScene(): Scene {
  const cliff = drawRidge("0,104 40,90 110,80 220,74 320,76 400,84", 0.8);
  const alcove = drawPath("44,204 Q56,146 120,126 Q210,104 300,122 Q366,138 380,204", 0.5);
  return {
    sky: ["#13284A", "#3F6890", "#F0C89A", "#FFE2B0"],
    clouds: createLayer("#FFE6C873", placeMotifs(drawCloud, "70,58,76 310,50,-64")),
    layers: [
      createLayer(
        "#2F4C40",
        scatterAlong(drawShrub, "0,104 40,90 110,80 220,74 320,76 400,84", 38, 10),
      ),
      createLayer(["#EDB070", "#B5693F", 210], cliff),
      createDetail(
        "#8A483059",
        drawStrata(cliff, "90,1.5 100,2.5 140,1.5 166,2", -6),
        scatterWithin(drawStreak, drawBoxes("30,88,350,12"), 40, 34),
      ),
      createLayer(
        "#A55A3899",
        drawPath("0,132 30,126 60,128 120,114 210,104 300,112 360,126 400,124 400,220 0,220", 1.2),
      ),
      createLayer(["#2E1820", "#74392E"], alcove),
      createLayer(
        "#B06E48",
        drawBoxes(
          "92,170,40,34 140,160,30,44 186,152,44,50 244,164,36,40 310,172,42,32 160,138,90,7",
        ),
      ),
      createLayer(
        "#F7C88A",
        drawPath("272,204 275,134 297,134 300,204 M166,204 170,154 Q180,150 190,154 194,204"),
        drawBoxes(
          "70,186,30,18 104,176,26,28 128,188,40,16 204,178,26,26 228,168,22,36 248,186,26,18 298,180,26,24 322,190,38,14",
        ),
      ),
      createLayer(
        "#CF8E58",
        drawPath("290,134 297,134 300,204 291,204 M184,152 190,154 194,204 186,204"),
        drawBoxes("93,186,7,18 123,176,7,28 243,168,7,36 317,180,7,24 223,178,5,26 352,190,8,14"),
      ),
      createLayer(
        "#3A1E20",
        drawBoxes(
          "280,141,5,6 280,157,5,7 278,174,9,4 280,178,5,7 175,162,4,6 176,180,4,7 78,191,5,7 110,182,5,6 140,193,5,8 154,193,4,4 210,185,9,4 212,189,5,8 233,174,5,6 233,190,5,7 256,191,5,6 304,186,5,7 334,194,5,5 148,167,5,6 198,159,5,6 216,159,5,6 256,171,5,6 334,178,5,6 180,140,4,4 222,140,4,4",
        ),
      ),
      createLayer(
        "#DDA166",
        drawPath("36,203 386,203 380,216 300,216 296,221 160,222 156,216 44,215"),
      ),
      createLayer(
        "#5E3028",
        drawEllipses("200,211,20,4.5 262,211,16,4 108,209,16,3.4"),
        drawStrokes(
          "194,212 198,192 M200,212 204,192 M195,206 202,206 M196,201 203,201 M197,196 204,196",
          1,
        ),
      ),
      createLayer(
        "#28402F",
        drawForest(drawShrub, "0,204 Q70,228 200,234 Q330,230 400,204", 26, 14),
      ),
    ],
    foreground: [...placeMotifs(drawPine, "14,238,84"), ...placeMotifs(drawShrub, "384,234,24")],
    focusX: 212,
  };
}
