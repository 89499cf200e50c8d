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
  const skyline = "0,92 44,72 92,90 140,70 190,92 226,78 262,96 330,92 366,66 400,84";
  const glacier = drawPath(
    "250,96 290,86 346,92 Q310,102 296,120 Q280,140 262,148 Q254,156 258,176 156,176 158,162 Q176,140 222,128 Q266,116 250,96",
    0.7,
  );
  const spires = drawPath(
    "52,204 60,164 70,152 74,112 84,98 94,104 100,150 108,176 116,168 120,138 130,132 136,150 144,204 M296,200 302,170 308,140 318,134 324,158 332,172 338,200",
    1,
  );
  return {
    sky: ["#232E52", "#6479A8", "#F3C9C0", "#FCE4D0"],
    sun: { x: 186, y: 70, radius: 10, color: "#FFF4E6" },
    clouds: createDetail("#FBE6DE59", drawWisps("90,54,70,3 310,48,66,2.5")),
    layers: [
      createLayer(["#6C7CA5", "#A9B4C6", 180], drawRidge(skyline)),
      createLayer(
        "#FBECEA",
        clipAbove(
          drawRidge(skyline),
          "0,98 30,88 44,100 60,90 120,98 138,84 150,100 176,96 210,104 226,90 240,104 330,100 354,90 368,100 380,86 400,98",
          1.4,
        ),
      ),
      createLayer(["#FFF6F2", "#B5E2EE"], glacier),
      createDetail(
        "#7F9DBB",
        drawStrokes(
          "296,96 Q282,124 240,136 Q206,146 196,162 M280,98 Q272,120 230,132 Q190,144 176,162",
          0.3,
          1.6,
        ),
        scatterWithin(drawRipple, drawPath("180,150 240,130 274,116 262,142 246,158"), 20, 12),
      ),
      createLayer(
        "#63B9D8",
        drawPath(
          "156,176 158,162 168,159 176,163 190,160 204,164 218,160 232,164 244,160 256,163 258,176",
          1,
        ),
      ),
      createDetail("#EAFBFF", scatterAlong(drawStreak, "160,160 256,160", 26, 14)),
      createLayer(
        "#46677F",
        drawRidge("0,108 60,116 124,138 158,168 164,190"),
        drawRidge("250,190 258,164 304,130 356,108 400,104"),
      ),
      createDetail("#F8E8E480", drawWisps("100,138,80,4 340,126,60,3.5")),
      createLayer(["#79B5B8", "#14505E"], drawPlane(174)),
      createDetail("#E9F6F280", scatterWithin(drawRipple, drawBoxes("130,178,170,50"), 18, 30)),
      createLayer(
        "#1F3F4A",
        spires,
        drawPath("0,130 20,140 40,176 56,204 0,206 M350,202 366,150 400,124 400,204", 1),
      ),
      createLayer(
        "#8A8F92",
        drawPath(
          "86,100 94,104 100,150 108,176 104,202 94,168 89,140 M128,134 136,150 144,204 134,202 130,166 M308,140 314,137 311,168 306,200 296,200 302,170",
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
      createLayer("#0B1F2A", placeMotifs(drawOrca, "204,214,27 258,202,15")),
      createLayer(
        "#F2FAF8",
        drawEllipses("222,210,4,1.5 268,199.6,2.2,0.9"),
        drawWisps("204,215,38,1 258,203,22,0.8 98,204,52,1.2 318,200,26,1"),
      ),
    ],
    foreground: placeMotifs(drawBoulder, "18,238,20 48,238,10 376,236,15"),
  };
}
