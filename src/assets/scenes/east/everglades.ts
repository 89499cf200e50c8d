import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBird,
  drawBoxes,
  drawGlitter,
  drawGrass,
  drawPath,
  drawPlane,
  drawShrub,
  drawWisps,
  placeMotifs,
  scatterAlong,
} from "../kit";
import { drawEgret } from "../motifs/animals";
import { drawCypress, drawMangrove } from "../motifs/plants";

/** A great egret and an alligator in the sawgrass, under a low sun. */
export function createEvergladesScene(): Scene {
  const hammocks = [
    ...scatterAlong(drawShrub, "20,158 120,158", 9, 13),
    ...scatterAlong(drawCypress, "296,158 400,158", 9, 38),
  ];
  return {
    sky: ["#2B2148", "#7A4670", "#F28F62", "#FFD77E"],
    sun: { x: 220, y: 124, radius: 34, color: "#FFEDB0" },
    clouds: createDetail("#FFB98A73", drawWisps("90,86,80,3 130,96,50,2 320,72,70,2.5")),
    layers: [
      createLayer("#B8636A", hammocks, drawBoxes("0,156,400,6")),
      createLayer(["#FFCB80", "#8A4F72", 232], drawPlane(160)),
      createDetail("#FFF0BE", drawGlitter(220, 162, 214)),
      createLayer(
        "#A9783F",
        scatterAlong(drawGrass, "0,168 170,166", 44, 9),
        scatterAlong(drawGrass, "270,168 400,170", 34, 9),
        drawWisps("70,170,104,2.4 340,171,76,2.4"),
      ),
      createLayer(
        "#5F5535",
        scatterAlong(drawGrass, "0,192 130,188", 26, 18),
        drawWisps("50,193,90,3.5"),
      ),
      createLayer(
        "#33293A",
        placeMotifs(drawMangrove, "318,200,70 372,204,52"),
        placeMotifs(drawCypress, "84,192,112 48,194,80"),
        placeMotifs(drawBird, "160,76,14 178,66,10 146,62,9"),
      ),
      createDetail("#FFE0A866", drawWisps("336,204,60,0.9 274,223,56,0.8")),
      createLayer("#4B3048", placeMotifs(drawEgret, "212,200,92"), drawWisps("212,201,24,1")),
      createLayer(
        "#263030",
        drawPath(
          "226,222 Q240,216 250,218 254,214 258,217 262,213 266,216 271,212 275,216 280,213 284,216 292,216 Q296,210 301,215 318,217 Q322,214 325,218 325,222",
        ),
      ),
    ],
    foreground: placeMotifs(drawGrass, "12,238,58 34,238,40 368,234,36 390,234,56"),
  };
}
