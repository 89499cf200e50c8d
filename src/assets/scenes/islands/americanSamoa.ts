import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBoxes,
  drawCloud,
  drawFacets,
  drawPalm,
  drawPath,
  drawPlane,
  drawRidge,
  drawShrub,
  drawStrokes,
  drawWisps,
  placeMotifs,
  scatterAlong,
} from "../kit";
import { drawBat } from "../motifs/animals";
import { repeatShape } from "../motifs/architecture";

/** The rainforest spires above Ofu Beach, with a fale and fruit bats. */
export function createAmericanSamoaScene(): Scene {
  const skyline =
    "120,168 156,146 178,112 190,104 202,120 216,98 230,56 240,52 252,88 266,100 280,82 292,90 320,124 360,118 400,134";
  return {
    sky: ["#123A4A", "#2D7F8C", "#B5DDBF", "#FFEFC0"],
    sun: { x: 122, y: 112, radius: 14, color: "#FFFAE0" },
    clouds: createDetail("#FFFAE066", placeMotifs(drawCloud, "66,76,86 330,62,-76")),
    layers: [
      createLayer("#86B9A8", drawRidge("0,150 24,134 50,128 84,146 116,164", 0.7)),
      createLayer(["#1F6558", "#3F8A68", 170], drawRidge(skyline, 1.2)),
      createLayer("#86BC62", drawFacets(skyline, "left", 164, 1.2)),
      createDetail("#F4F9DF80", drawWisps("270,122,70,3 190,138,46,2.5")),
      createLayer(["#1590A8", "#7FEBD2", 205], drawPlane(162)),
      createDetail("#0F7F8C59", drawWisps("60,192,34,3 150,186,26,2.5 100,208,44,3 196,198,20,2")),
      createDetail(
        "#FFFFFFB3",
        drawWisps("60,172,60,1 160,169,44,1"),
        drawStrokes("206,166 C300,176 270,196 206,208 Q150,220 128,240", 0.6, 6),
      ),
      createLayer(
        "#FBE8B8",
        drawPath("200,163 400,160 400,250 134,250 Q150,222 210,210 C280,196 300,176 200,163"),
      ),
      createLayer(
        "#27704F",
        drawPath("196,163 400,150 400,214 Q330,206 304,184 Q280,166 196,165"),
        scatterAlong(drawShrub, "200,164 290,166", 14, 7),
        scatterAlong(drawShrub, "310,186 350,206 400,214", 8, 14),
      ),
      createLayer(
        "#A96A36",
        drawPath("252,204 Q256,184 276,184 Q296,184 300,204"),
        repeatShape(drawBoxes("256,204,1.6,11"), 6, 7.8),
        drawBoxes("252,215,48,2.4"),
      ),
      createLayer(
        "#12433C",
        placeMotifs(drawPalm, "318,222,-84 340,226,62"),
        placeMotifs(drawBat, "164,72,26 136,58,15"),
      ),
    ],
    foreground: placeMotifs(drawPalm, "14,238,120 40,238,70"),
  };
}
