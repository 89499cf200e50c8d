import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  clipLeft,
  clipRight,
  createDetail,
  createLayer,
  drawGlitter,
  drawPath,
  drawPlane,
  drawRidge,
  drawShrub,
  drawStrata,
  drawStreak,
  drawWisps,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";
import { drawCanoe } from "../motifs/boats";
import { drawAgave, drawOcotillo } from "../motifs/plants";

/** The Rio Grande leaving the sheer walls of Santa Elena Canyon. */
export function createBigBendScene(): Scene {
  const leftWall = drawPath("0,70 70,66 132,58 166,62 172,92 170,124 180,160 184,196 0,210", 0.8);
  const rightWall = drawPath(
    "400,76 330,64 262,52 236,56 230,90 234,126 224,162 220,196 400,212",
    0.8,
  );
  return {
    sky: ["#1E2A52", "#4F6096", "#F3B98C", "#FFE8B0"],
    sun: { x: 202, y: 96, radius: 10, color: "#FFF8DC" },
    clouds: createDetail("#FFD8B059", drawWisps("110,42,70,2.5 320,36,50,2")),
    layers: [
      createLayer(
        ["#D9927C", "#F7C896", 190],
        drawPath("160,84 186,88 192,130 200,170 208,134 214,106 240,100 240,200 160,200", 0.7),
      ),
      createLayer(
        ["#6A3F52", "#94585A", 200],
        leftWall,
        drawPath("160,70 178,74 184,120 192,196 160,196", 0.7),
      ),
      createLayer(["#F2A65E", "#B9623F", 200], rightWall),
      createLayer("#A3533F", clipRight(rightWall, "286,54 280,100 292,140 284,210", 1)),
      createLayer("#4A2C42", clipLeft(leftWall, "110,58 116,104 104,146 112,210", 1)),
      createDetail(
        "#3A1F3340",
        drawStrata([...leftWall, ...rightWall], "78,3 96,2 118,4 142,2 160,3", -8),
        scatterWithin(
          drawStreak,
          [...clipAbove(leftWall, "0,150 400,150"), ...clipAbove(rightWall, "0,150 400,150")],
          60,
          34,
        ),
      ),
      createLayer(
        "#5A3A42",
        drawRidge("0,160 70,172 150,194 170,204", 1),
        drawRidge("240,204 270,190 340,172 400,164", 1),
      ),
      createLayer("#3B8583", drawPlane(194)),
      createLayer(["#FFDCA0", "#FFDCA000", 236], drawPath("190,194 222,194 262,238 140,238")),
      createDetail("#FFF0C8B3", drawGlitter(202, 194, 232)),
      createLayer(
        "#3F5A3C",
        drawPath("0,192 168,194 Q130,206 60,212 0,226 M400,192 238,194 Q270,208 340,214 400,228"),
        scatterAlong(drawShrub, "0,196 156,196", 14, 10),
        scatterAlong(drawShrub, "252,196 400,198", 13, 10),
      ),
      createLayer("#3A1F2B", placeMotifs(drawCanoe, "226,216,44")),
    ],
    foreground: [
      ...placeMotifs(drawOcotillo, "26,238,84"),
      ...placeMotifs(drawAgave, "378,234,76"),
    ],
  };
}
