import type { Scene } from "../../../types/scene";
import {
  clipLeft,
  createDetail,
  createLayer,
  drawBoxes,
  drawCloud,
  drawConifer,
  drawGrass,
  drawPath,
  drawRidge,
  drawShrub,
  drawStrata,
  placeMotifs,
  scatterAlong,
} from "../kit";
import { drawBison } from "../motifs/animals";
import { repeatShape } from "../motifs/architecture";

/** The bend of the Little Missouri from the stone shelter at River Bend Overlook. */
export function createTheodoreRooseveltScene(): Scene {
  const buttes = drawRidge(
    "0,112 30,110 44,98 84,98 98,116 140,122 154,108 186,108 198,122 250,118 266,96 316,96 332,114 400,110",
    0.6,
  );
  const nearButte = drawRidge("0,126 34,124 46,142 58,146 66,172 82,196 96,260", 0.9);
  return {
    sky: ["#26304F", "#5F6C98", "#F6BE84", "#FFE3A0"],
    sun: { x: 128, y: 86, radius: 15, color: "#FFF5CF" },
    clouds: createDetail("#FFE0A866", placeMotifs(drawCloud, "250,62,104 40,58,-54")),
    layers: [
      createLayer(["#A87482", "#E5B488", 156], buttes),
      createDetail(
        "#FBD09CB3",
        drawPath(
          "70,98 84,98 98,116 110,144 82,142 80,120 M154,108 166,108 160,126 166,144 128,144 140,122 M266,96 284,96 274,118 282,144 236,144 250,118",
          0.8,
        ),
      ),
      createLayer("#8F4F4A59", drawStrata(buttes, "104,2.5 116,2 127,3")),
      createLayer(["#B5A55C", "#526B42", 220], drawRidge("0,144 Q200,138 400,146", 0.4)),
      createLayer(
        ["#D5EBE0", "#4F9BB8"],
        drawPath(
          "30,146 C130,143 236,146 236,166 C236,190 130,186 126,204 Q126,220 210,244 110,244 Q76,216 92,198 C110,176 212,180 214,165 C214,152 130,147 30,146",
        ),
      ),
      createLayer(
        "#8C7A36",
        scatterAlong(drawShrub, "70,170 196,168", 14, 9),
        scatterAlong(drawShrub, "150,206 240,190", 8, 11),
        scatterAlong(drawShrub, "240,156 400,158", 16, 6),
      ),
      createLayer(
        "#EDAE3A",
        scatterAlong(drawShrub, "72,165 196,164", 13, 7),
        scatterAlong(drawShrub, "152,200 240,185", 8, 9),
        scatterAlong(drawShrub, "240,153 400,155", 12, 4),
      ),
      createLayer("#B57A5C", nearButte),
      createDetail(
        "#7D423F99",
        drawStrata(nearButte, "132,3 150,2 160,4 180,2.5 196,3"),
        clipLeft(nearButte, "18,120 26,150 20,176 44,230", 1),
      ),
      createLayer(
        "#3F4034",
        drawRidge("170,250 220,216 240,202 330,198 400,188", 0.8),
        drawRidge("0,206 60,212 110,244", 0.6),
      ),
      createLayer(
        "#E0AE76",
        drawPath("242,204 246,160 258,160 259,188 296,188 297,160 309,160 312,204", 0.5),
      ),
      createLayer(
        "#8A6049",
        drawPath("309,160 332,160 336,200 312,204"),
        repeatShape(drawBoxes("247,166,6,1 251,172,6,1 299,167,6,1 302,173,6,1"), 3, 0, 12),
        repeatShape(drawBoxes("262,193,5,1 265,198,5,1"), 4, 8),
      ),
      createLayer(
        "#35262A",
        drawPath("234,162 268,140 312,140 342,162"),
        drawBoxes("317,168,10,15"),
        placeMotifs(drawConifer, "350,204,52 370,202,36"),
        placeMotifs(drawBison, "196,222,-15"),
      ),
    ],
    foreground: [
      ...placeMotifs(drawShrub, "18,238,20 384,236,18"),
      ...placeMotifs(drawGrass, "48,238,22"),
    ],
    focusX: 215,
  };
}
