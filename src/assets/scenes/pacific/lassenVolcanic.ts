import type { Scene } from "../../../types/scene";
import {
  clipLeft,
  createDetail,
  createLayer,
  drawCloud,
  drawConifer,
  drawEllipses,
  drawFarConifer,
  drawForest,
  drawPath,
  drawRidge,
  drawShrub,
  drawStrokes,
  drawWisps,
  placeMotifs,
} from "../kit";

/** The steam vents and boardwalk of Bumpass Hell, below Lassen Peak. */
export function createLassenVolcanicScene(): Scene {
  const peak = drawRidge(
    "40,170 110,130 160,92 180,72 196,66 208,71 222,68 244,88 290,122 340,138 400,150",
    0.9,
  );
  const litSide = clipLeft(peak, "204,66 212,92 200,116 218,144 210,180", 1.3);
  const basin = drawRidge("0,160 50,166 110,182 200,186 280,178 340,160 400,152");
  const steam = [
    ...drawPath(
      "98,204 Q80,178 88,160 106,156 Q98,182 104,204 M298,198 Q296,170 282,150 304,144 Q308,176 303,198",
    ),
    ...placeMotifs(
      drawShrub,
      "96,168,18 86,152,22 96,134,26 296,158,18 306,140,24 298,120,22 316,106,20",
    ),
  ];
  return {
    sky: ["#1F1E42", "#5A4C7E", "#DB9C8C", "#FCDDA0"],
    sun: { x: 120, y: 88, radius: 12, color: "#FFF2D0" },
    clouds: createLayer("#FFD9BE59", placeMotifs(drawCloud, "300,70,76 40,100,-56")),
    layers: [
      createLayer(["#584A72", "#A5869A", 180], peak),
      createLayer(["#E8A184", "#B98C92", 180], litSide),
      createLayer(
        "#FFF0E0",
        drawPath(
          "184,76 168,98 146,124 164,112 178,96 M198,74 194,98 180,132 196,112 204,92 M150,104 124,130 140,122",
          1.4,
        ),
      ),
      createLayer(
        "#B9AED4",
        drawPath("220,76 224,100 240,132 236,104 M240,92 258,116 282,132 262,108", 1.4),
      ),
      createLayer(
        "#3F4D62",
        drawForest(drawFarConifer, "0,146 Q100,158 200,176 Q300,160 400,142", 84, 14),
      ),
      createLayer(["#F3DDB8", "#A8705A", 240], basin),
      createLayer(
        "#DDA23E",
        drawPath("0,172 44,172 96,190 40,186 0,196 M400,164 346,170 300,186 356,182 400,190", 1.4),
        drawEllipses("226,204,60,12 102,206,26,5"),
      ),
      createLayer(
        "#58CDC4",
        drawPath("178,204 Q190,194 230,196 Q276,196 276,205 Q256,214 214,212 Q184,211 178,204"),
        drawEllipses("102,205,17,3"),
      ),
      createDetail("#E9FFF8B3", drawWisps("222,202,22,1 244,207,14,0.8")),
      createLayer(["#FFFFFFE6", "#FFFFFF59"], steam),
      createLayer(
        "#4A2C30",
        drawStrokes("150,236 Q250,228 310,214 Q350,204 400,206", 7, 3),
        drawStrokes(
          "170,223 Q250,217 308,205 Q350,196 400,199 M190,222 190,233 M220,219 220,230 M250,215 250,226 M280,211 280,221 M308,205 308,214 M336,200 336,208 M366,198 366,206",
          1.3,
        ),
      ),
    ],
    foreground: placeMotifs(drawConifer, "14,238,104 40,238,58 390,236,76"),
  };
}
