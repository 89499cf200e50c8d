import type { Scene } from "../../../types/scene";
import {
  clipRight,
  createDetail,
  createLayer,
  drawBoxes,
  drawConifer,
  drawFarConifer,
  drawGlitter,
  drawPath,
  drawPlane,
  drawWisps,
  placeMotifs,
  reflectShape,
  scatterAlong,
} from "../kit";
import { drawMoose } from "../motifs/animals";

/** A moose wading below Rock Harbor Lighthouse on Lake Superior. */
export function createIsleRoyaleScene(): Scene {
  const tower = drawPath("268,158 272,98 286,98 290,158");
  return {
    sky: ["#15283F", "#3C6280", "#B9C9BE", "#F8E2B0"],
    sun: { x: 170, y: 122, radius: 24, color: "#FFF4D2" },
    clouds: createDetail("#F8ECD059", drawWisps("90,76,76,2.5 300,62,70,2.5")),
    layers: [
      createLayer(
        "#93AEA8",
        scatterAlong(drawFarConifer, "0,154 110,156", 26, 14),
        drawWisps("40,158,90,3 210,158,30,1.4"),
        scatterAlong(drawFarConifer, "196,157 226,157", 7, 8),
      ),
      createLayer(["#D3D6B8", "#21566C", 226], drawPlane(158)),
      createDetail("#FFF4D2", drawGlitter(170, 160, 200)),
      createLayer(
        "#28524F",
        scatterAlong(drawConifer, "296,160 400,150", 14, 66),
        placeMotifs(drawConifer, "252,164,38 240,168,24"),
      ),
      createLayer("#FFF4DE", tower, drawPath("290,160 290,138 304,126 322,138 322,160")),
      createLayer("#B4BDBC", clipRight(tower, "281,98 283,158"), drawBoxes("290,140,32,3")),
      createLayer("#FFD36B", drawBoxes("274,86,10,10 298,146,5,7 311,146,5,7")),
      createLayer(
        "#22303A",
        drawPath("271,87 279,78 287,87 M288,138 300,124 316,124 326,139"),
        drawBoxes("268,95,22,3 278.4,86,1.2,10 276,112,3,6 275,136,3,6"),
      ),
      createLayer("#4A4A55", drawPath("228,176 242,164 266,157 400,154 400,190 300,186", 1)),
      createLayer(
        "#C98A52",
        drawPath("228,176 242,164 266,157 290,158 268,166 260,176 246,172", 0.8),
      ),
      createDetail(
        "#16384459",
        reflectShape(placeMotifs(drawMoose, "176,214,62"), 214, 0.4),
        drawWisps("320,192,100,4"),
      ),
      createLayer("#2A2125", placeMotifs(drawMoose, "176,214,62")),
      createDetail("#E8F0DCB3", drawWisps("176,214,42,0.9 70,190,40,0.8 280,208,40,0.9")),
    ],
    foreground: placeMotifs(drawConifer, "14,238,118 42,238,72 390,236,66"),
    focusX: 220,
  };
}
