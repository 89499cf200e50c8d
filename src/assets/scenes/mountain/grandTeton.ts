import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  createDetail,
  createLayer,
  drawBoxes,
  drawBroadleaf,
  drawBroadleafTrunk,
  drawCloud,
  drawConifer,
  drawFacets,
  drawFarConifer,
  drawForest,
  drawPath,
  drawPlane,
  drawRidge,
  drawShrub,
  drawStrokes,
  placeMotifs,
  scatterWithin,
} from "../kit";

/** The Cathedral Group at sunrise, behind the Moulton barn. */
export function createGrandTetonScene(): Scene {
  const skyline =
    "0,148 30,128 52,138 88,104 108,120 140,88 164,112 186,76 204,48 216,72 226,88 242,76 262,108 284,94 316,130 352,116 400,146";
  const range = drawRidge(skyline);
  const snowline =
    "0,120 70,122 84,138 96,122 124,142 134,112 152,146 170,118 184,132 196,92 210,136 224,108 240,142 250,112 276,138 288,116 312,144 330,120 400,118";
  const litFaces = drawFacets(skyline, "left", 176);
  const cottonwoods = "66,199,26 86,199,34 106,198,22 322,200,38 346,200,28";
  return {
    sky: ["#1A2550", "#505C96", "#D99CA8", "#FDD3AE"],
    sun: { x: 312, y: 66, radius: 8, color: "#FDEFE0" },
    clouds: createLayer("#FFD5CB66", placeMotifs(drawCloud, "70,76,90 352,94,-60")),
    layers: [
      createLayer(["#464C80", "#8E8CB0", 190], range),
      createLayer("#A5A9D6", clipAbove(range, snowline, 1.4)),
      createLayer(["#E8907F", "#A18CAE", 176], litFaces),
      createLayer("#FFE3D2", clipAbove(litFaces, snowline, 1.4)),
      createLayer(
        "#35496A",
        drawForest(drawFarConifer, "0,176 Q110,170 200,186 Q310,170 400,178", 100, 9),
      ),
      createLayer(["#D9A55A", "#6E5B3A", 240], drawPlane(194)),
      createLayer("#E9A63C", placeMotifs(drawBroadleaf, cottonwoods)),
      createDetail("#5A3C30", placeMotifs(drawBroadleafTrunk, cottonwoods)),
      createDetail("#5E5A3C99", scatterWithin(drawShrub, drawBoxes("0,208,400,28"), 46, 4)),
      createLayer(
        "#A85F38",
        drawPath("214,216 214,201 238,190 242,180 258,166 274,180 278,190 304,201 304,216"),
      ),
      createLayer(
        "#3D2529",
        drawStrokes("210,202 237,189 241,179 258,164 275,179 279,189 308,202", 3),
        drawBoxes("250,199,16,17 254,180,8,8 222,205,9,11 287,205,9,11"),
      ),
      createDetail(
        "#3D252959",
        drawStrokes(
          "238,193 278,193 M238,190 238,216 M278,190 278,216 M214,203 304,203 M214,210 304,210",
          0.8,
        ),
      ),
      createDetail(
        "#3D2529",
        drawStrokes(
          "150,217 214,210 M150,222 214,214 M158,213 156,226 M176,211 175,223 M195,209 195,220 M304,210 372,217 M304,214 372,222 M324,209 324,220 M344,211 345,223 M364,213 366,226",
          1.1,
        ),
      ),
    ],
    foreground: [
      ...placeMotifs(drawConifer, "14,238,88 388,236,64"),
      ...placeMotifs(drawShrub, "46,236,12 350,234,9"),
    ],
    focusX: 212,
  };
}
