import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  createDetail,
  createLayer,
  drawBoulder,
  drawBoxes,
  drawConifer,
  drawEllipses,
  drawPath,
  drawPlane,
  drawRidge,
  drawRipple,
  drawStreak,
  drawStrokes,
  drawWisps,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";
import { drawOrca } from "../motifs/animals";

/** Sea spires and orcas in a fjord, below a glacier from the Harding Icefield. */
export function createKenaiFjordsScene(): Scene {
  const skyline = "0,92 44,72 92,90 140,74 180,92 250,90 296,64 340,86 400,70";
  const spires = drawPath(
    "52,204 60,164 70,152 74,112 84,98 94,104 100,150 108,176 116,168 120,138 130,132 136,150 144,204 M296,200 302,170 308,140 318,134 324,158 332,172 338,200",
    1,
  );
  return {
    sky: ["#232E52", "#647BA6", "#E5C7C6", "#F8E2D0"],
    clouds: createDetail("#FBE6DE59", drawWisps("100,54,80,3 300,42,66,2.5")),
    layers: [
      createLayer("#F6EAEA", drawRidge("0,90 Q200,76 400,90", 0.3)),
      createLayer(["#6C7CA5", "#A9B4C6", 180], drawRidge(skyline)),
      createDetail(
        "#F6EAEA",
        clipAbove(
          drawRidge(skyline),
          "0,98 30,88 44,100 60,90 120,96 138,86 150,98 200,96 270,94 286,84 298,98 312,84 350,98 400,84",
          1.4,
        ),
      ),
      createLayer(
        ["#FBF3F2", "#A6DBEA"],
        drawPath(
          "172,88 256,86 Q238,104 250,122 Q270,146 274,174 170,174 Q206,146 202,124 Q200,102 172,88",
          0.5,
        ),
      ),
      createDetail(
        "#6FB2D2",
        drawStrokes(
          "208,112 Q222,118 240,111 M210,128 Q228,136 248,127 M204,142 Q230,152 258,141 M194,156 Q228,166 264,155",
          0.5,
          1.6,
        ),
        scatterAlong(drawStreak, "176,163 270,163", 24, 11),
      ),
      createLayer(
        "#46677F",
        drawRidge("0,108 60,116 130,140 178,170 184,190"),
        drawRidge("262,190 270,166 310,128 356,108 400,104"),
      ),
      createDetail("#F8E8E499", drawWisps("120,140,90,4 330,124,70,3.5")),
      createLayer(["#79B5B8", "#14505E"], drawPlane(174)),
      createDetail("#E9F6F280", scatterWithin(drawRipple, drawBoxes("130,178,170,50"), 18, 30)),
      createLayer(
        "#1F3F4A",
        spires,
        drawPath("0,130 20,140 40,176 56,204 0,206 M350,202 366,150 400,124 400,204", 1),
      ),
      createLayer(
        "#6F868A",
        drawPath(
          "86,100 94,104 100,150 108,176 104,202 94,168 89,140 M128,134 136,150 144,204 134,202 130,166 M318,134 324,158 332,172 338,200 326,198 318,166",
          1,
        ),
      ),
      createLayer(
        "#143A36",
        placeMotifs(
          drawConifer,
          "78,110,22 85,102,28 93,108,20 124,138,18 131,137,14 311,142,17 318,138,22 6,136,30 20,144,26 372,150,24 386,138,30 397,130,26",
        ),
      ),
      createLayer("#0B1F2A", placeMotifs(drawOrca, "206,212,22 252,202,13")),
      createLayer(
        "#F2FAF8",
        drawEllipses("221,208,3.6,1.4 261,199.6,2,0.9"),
        drawWisps("206,213,32,1 252,203,20,0.8 98,204,52,1.2 318,200,26,1"),
      ),
    ],
    foreground: placeMotifs(drawBoulder, "18,238,20 48,238,10 376,236,15"),
  };
}
