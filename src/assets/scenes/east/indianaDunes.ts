import type { Scene } from "../../../types/scene";
import {
  clipRight,
  createDetail,
  createLayer,
  drawBird,
  drawBoxes,
  drawBroadleaf,
  drawCloud,
  drawGlitter,
  drawGrass,
  drawPath,
  drawPlane,
  drawRidge,
  drawStrokes,
  placeMotifs,
  scatterAlong,
} from "../kit";
import { repeatShape } from "../motifs/architecture";

/** Marram grass and a sand fence above Lake Michigan, with Chicago on the horizon. */
export function createIndianaDunesScene(): Scene {
  const dune = drawRidge("120,236 Q190,196 240,160 Q290,116 340,112 Q376,112 400,122", 0);
  return {
    sky: ["#232B5C", "#6560A3", "#F4A79A", "#FFDCA0"],
    sun: { x: 150, y: 124, radius: 22, color: "#FFF1C8" },
    clouds: createDetail("#FFC9B873", placeMotifs(drawCloud, "70,76,90 276,66,-96")),
    layers: [
      createLayer(
        "#8F6C9E",
        drawBoxes(
          "92,140,7,10 100,134,6,16 108,138,8,12 118,128,6,22 126,135,6,15 134,118,7,32 132,127,11,23 135,112,0.9,6 139,112,0.9,6 145,133,7,17 154,125,5,25 161,136,7,14 170,130,5,20 185,139,8,11 195,143,8,7",
        ),
        drawPath("176,150 178,123 178.4,117 179,123 181,123 181.6,117 182,123 184,150"),
      ),
      createLayer(["#8E9CC4", "#256C96", 206], drawPlane(149)),
      createDetail("#FFE6BE", drawGlitter(150, 150, 190)),
      createLayer(
        "#FDF3E6",
        drawStrokes("0,204 Q110,198 220,172 M0,188 Q70,188 120,180", 3.4, 0.4),
      ),
      createLayer("#E0B08E", drawRidge("0,214 Q120,206 230,174 300,170", 0)),
      createLayer(["#FFDDA0", "#EDB377"], dune),
      createLayer("#B9837F", clipRight(dune, "336,110 C290,140 340,170 270,204 Q240,220 230,260")),
      createLayer(
        "#66744A",
        scatterAlong(drawGrass, "280,131 320,116 360,114 400,123", 16, 12),
        placeMotifs(drawGrass, "246,166,13 256,174,10 330,170,16 346,178,18 206,204,15"),
        placeMotifs(drawBroadleaf, "352,116,40"),
      ),
      createLayer(
        "#5A3F45",
        repeatShape(drawStrokes("222,226 223,200", 1.8), 13, 6.4, -2.4),
        drawStrokes("220,208 302,177 M220,220 302,189", 0.6),
        placeMotifs(drawBird, "214,96,14 232,106,9"),
      ),
      createLayer(
        "#4F4A4C",
        drawRidge("0,226 Q140,240 260,224 Q330,204 400,204", 0),
        scatterAlong(drawGrass, "270,222 330,208 400,204", 10, 24),
      ),
    ],
    foreground: placeMotifs(drawGrass, "12,238,52 34,238,36 388,234,48"),
  };
}
