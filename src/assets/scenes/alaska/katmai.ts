import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  createDetail,
  createLayer,
  drawBoxes,
  drawCloud,
  drawConifer,
  drawFarBroadleaf,
  drawFarConifer,
  drawForest,
  drawGrass,
  drawPlane,
  drawRidge,
  drawRipple,
  drawShrub,
  drawStreak,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";
import { drawBear, drawSalmon } from "../motifs/animals";

/** Brown bears fishing for salmon at Brooks Falls. */
export function createKatmaiScene(): Scene {
  const skyline = "0,116 50,104 104,70 122,76 138,68 196,110 250,100 300,82 346,106 400,98";
  const volcano = drawRidge(skyline);
  return {
    sky: ["#1D3A45", "#5B8C8C", "#E3D7A8", "#FBEBC0"],
    sun: { x: 236, y: 74, radius: 13, color: "#FFF6D8" },
    clouds: createDetail("#FFF6D84D", placeMotifs(drawCloud, "60,56,76 330,52,-64")),
    layers: [
      createLayer(["#7693A0", "#C3CDB2", 140], volcano),
      createLayer(
        "#F6F2E0",
        clipAbove(
          volcano,
          "70,84 96,94 106,84 116,100 128,86 142,98 148,86 170,96 200,70 280,80 292,96 302,90 316,98 330,80",
          1,
        ),
      ),
      createLayer("#7FA283", drawForest(drawFarConifer, "0,132 200,142 400,128", 70, 17)),
      createLayer(
        "#4C7F62",
        drawForest(drawFarBroadleaf, "0,148 Q200,166 400,144", 48, 13),
        scatterAlong(drawConifer, "0,146 80,152", 7, 40),
        scatterAlong(drawConifer, "320,150 400,144", 7, 40),
      ),
      createLayer("#7DB8B4", drawPlane(162)),
      createLayer(
        ["#2F7F86", "#E8FAF4", 208],
        drawRidge("0,178 Q100,172 200,178 Q300,184 400,176", 0.3),
      ),
      createDetail(
        "#F4FFFBCC",
        scatterAlong(drawStreak, "0,174 200,176 400,176", 90, 28),
        scatterWithin(drawRipple, drawBoxes("0,165,400,8"), 14, 30),
      ),
      createLayer("#F6FFFB", drawForest(drawShrub, "0,208 400,210", 44, 9)),
      createLayer(
        ["#5DA7A8", "#1D5560"],
        drawRidge("0,214 Q100,209 200,215 Q300,220 400,213", 0.6),
      ),
      createDetail("#E8FAF4A6", scatterWithin(drawRipple, drawBoxes("0,217,400,16"), 22, 34)),
      createLayer(
        "#5A3420",
        placeMotifs(drawBear, "172,180,52"),
        placeMotifs(drawBear, "312,168,-20"),
      ),
      createLayer(
        "#A56B38",
        clipAbove(
          placeMotifs(drawBear, "172,180,52"),
          "130,152 140,140 160,137 178,136 188,140 200,139 212,141 226,148",
          0.8,
        ),
      ),
      createLayer("#D9503F", placeMotifs(drawSalmon, "240,170,-22 272,200,-16 104,204,14")),
    ],
    foreground: [...placeMotifs(drawGrass, "14,236,38 34,238,26 372,234,28 390,234,40")],
  };
}
