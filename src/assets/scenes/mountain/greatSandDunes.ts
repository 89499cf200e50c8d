import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  createDetail,
  createLayer,
  drawBoxes,
  drawBroadleaf,
  drawCloud,
  drawEllipses,
  drawFacets,
  drawGrass,
  drawPath,
  drawRidge,
  drawStrokes,
  drawWisps,
  placeMotifs,
} from "../kit";

/** Star Dune under the Sangre de Cristo Mountains, with Medano Creek at its foot. */
export function createGreatSandDunesScene(): Scene {
  const skyline =
    "0,116 40,92 70,106 112,72 140,96 166,86 204,110 252,66 276,88 298,78 340,108 372,96 400,110";
  const range = drawRidge(skyline);
  const snowline =
    "0,96 50,104 96,96 112,108 126,96 160,104 230,94 246,108 258,92 280,110 304,96 340,104 400,98";
  return {
    sky: ["#172648", "#465C8E", "#BDB2C8", "#F7D9BE"],
    clouds: createLayer("#FFE9DC73", placeMotifs(drawCloud, "184,66,70 360,62,-66")),
    layers: [
      createLayer(["#464E80", "#8D86AA", 160], range),
      createLayer("#B4B7DE", clipAbove(range, snowline, 1.5)),
      createDetail("#C9A0AC66", drawFacets(skyline, "left", 146)),
      createLayer("#FFF0E8", clipAbove(drawFacets(skyline, "left", 146), snowline, 1.5)),
      createLayer(
        "#DDAE82",
        drawRidge("0,152 Q40,148 76,132 Q120,152 170,150 Q280,152 330,130 Q366,148 400,148", 0),
      ),
      createLayer(
        "#9A7480",
        drawPath(
          "76,132 Q120,152 170,150 110,176 Q70,156 76,132 M330,130 Q366,148 400,148 400,176 Q326,160 330,130",
        ),
      ),
      createLayer(
        ["#FBCB86", "#DE9A5C", 215],
        drawRidge("0,186 Q60,180 108,160 Q170,150 212,116 Q262,158 320,168 Q360,180 400,176", 0),
      ),
      createLayer(
        "#875866",
        drawPath(
          "212,116 Q262,158 320,168 Q360,180 400,176 400,204 270,206 C200,190 250,164 222,146 Q210,134 212,116 M108,160 Q128,182 176,196 110,202 Q118,180 108,160",
        ),
      ),
      createLayer(
        "#EBB072",
        drawRidge("0,198 Q120,206 220,200 Q280,196 322,184 Q360,200 400,200", 0),
      ),
      createDetail(
        "#A5686866",
        drawPath("322,184 Q360,200 400,200 400,210 336,210 Q318,198 322,184"),
        drawStrokes(
          "140,170 Q176,164 204,146 M156,180 Q190,174 214,158 M30,192 Q64,186 96,174",
          0.4,
          1.4,
        ),
      ),
      createLayer(
        ["#A9B5D4", "#4A5480", 238],
        drawRidge("0,214 Q100,208 200,213 Q300,217 400,210", 0),
      ),
      createLayer("#B9865F", drawWisps("70,222,70,2.4 250,221,64,2 340,229,70,2.4 180,231,50,2")),
      createDetail(
        "#3A2A3A",
        drawBoxes("187,127,1.4,5 193,123.5,1.4,5"),
        drawEllipses("187.7,126,1 193.7,122.5,1"),
      ),
    ],
    foreground: [
      ...placeMotifs(drawGrass, "16,236,34 36,236,22 366,234,20"),
      ...placeMotifs(drawBroadleaf, "392,236,66"),
    ],
  };
}
