import type { Scene } from "../../../types/scene";
import {
  createLayer,
  drawBird,
  drawBoxes,
  drawCloud,
  drawGrass,
  drawPalm,
  drawPath,
  drawPlane,
  drawShrub,
  drawStrokes,
  drawWisps,
  placeMotifs,
} from "../kit";
import { drawArches, repeatShape } from "../motifs/architecture";

/** The brick hexagon of Fort Jefferson inside its moat, seen from a seaplane. */
export function createDryTortugasScene(): Scene {
  const outerWalls = drawPath("70,150 128,176 272,176 330,150 330,174 272,204 128,204 70,174");
  const gunPorts = [
    ...repeatShape(drawArches("146,181,5,7 146,193,5,7"), 11, 10.4),
    ...repeatShape(drawArches("84,162,3.6,7 84,173,3.6,7"), 4, 9, 4.2),
    ...repeatShape(drawArches("312,162,3.6,7 312,173,3.6,7"), 4, -9, 4.2),
  ];
  return {
    sky: ["#12335A", "#3A78A8", "#FFE6BC", "#FFF0CC"],
    sun: { x: 140, y: 84, radius: 12, color: "#FFF9E0" },
    clouds: createLayer("#FFFFFF99", placeMotifs(drawCloud, "60,62,76 322,70,-86")),
    layers: [
      createLayer(["#1B7DB5", "#27C6C0", 190], drawPlane(100)),
      createLayer(
        "#84E8D6",
        drawPath(
          "10,176 C10,140 70,136 100,122 Q200,108 290,120 Q350,116 400,120 400,150 Q370,160 386,186 C370,226 280,226 230,236 Q120,236 70,216 Q10,204 10,176",
          1,
        ),
        drawWisps("70,110,50,2.5 330,112,54,2.5"),
      ),
      createLayer(
        "#FBEBC4",
        drawPath("40,174 116,134 284,134 362,174 282,220 118,220"),
        drawPath("300,142 Q340,124 400,126 400,134 Q350,134 330,156"),
        drawWisps("70,109,26,1.4"),
      ),
      createLayer("#1FA5AE", drawPath("46,174 118,137 282,137 356,174 280,216 120,216")),
      createLayer("#7DA65A", drawPath("70,150 136,124 264,124 330,150 272,176 128,176")),
      createLayer(
        "#8E3D30",
        drawPath("82,150 140,127 260,127 318,150 308,156 258,140 142,140 92,156"),
        outerWalls,
      ),
      createLayer(
        "#D56E44",
        drawBoxes("128,176,144,28"),
        drawPath(
          "118,174 128,180 140,178 140,206 128,210 118,203 M260,178 272,180 282,174 282,203 272,210 260,206 M62,148 70,153 78,152 78,177 70,179 62,173",
        ),
      ),
      createLayer(
        "#F0C08C",
        drawStrokes("70,150 136,124 264,124 330,150", 3),
        drawStrokes("70,150 128,175 272,175 330,150", 4),
        drawPath(
          "116,174 128,169 142,177 128,181 M258,177 272,169 284,174 272,181 M60,148 70,145 80,151 70,154 M320,151 330,145 338,148 330,154",
        ),
      ),
      createLayer(
        "#45222A",
        gunPorts,
        repeatShape(drawArches("146,131,5,8"), 12, 9.4),
        drawBoxes("131,185,3,5 131,196,3,5 265,185,3,5 265,196,3,5"),
      ),
      createLayer(
        "#356F48",
        placeMotifs(drawShrub, "150,162,10 176,152,7 232,158,9 120,158,6"),
        placeMotifs(drawPalm, "204,166,20"),
      ),
      createLayer(
        "#1B2330",
        drawPath(
          "264,175 267,146 264,145 264,143 267,143 267,136 272,130 277,136 277,143 280,143 280,145 277,146 280,175",
        ),
        placeMotifs(drawBird, "214,72,20 240,84,12"),
      ),
      createLayer("#FFE9A0", drawBoxes("269,137,6,5")),
    ],
    foreground: placeMotifs(drawGrass, "14,238,34 36,238,22 384,234,32"),
  };
}
