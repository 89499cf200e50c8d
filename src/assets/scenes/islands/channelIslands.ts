import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  clipBelow,
  clipLeft,
  clipRight,
  createDetail,
  createLayer,
  drawBird,
  drawBoulder,
  drawBoxes,
  drawCloud,
  drawGlitter,
  drawPath,
  drawPlane,
  drawRidge,
  drawShrub,
  drawStrata,
  drawWisps,
  placeMotifs,
  scatterAlong,
} from "../kit";

/** Arch Rock off Anacapa Island at sunset, below the lighthouse. */
export function createChannelIslandsScene(): Scene {
  const arch = drawPath(
    "168,194 176,172 174,150 184,128 200,118 232,120 262,116 278,124 284,146 292,156 290,174 302,194 266,194 268,174 260,152 246,141 224,143 212,154 210,176 202,194",
    1.1,
  );
  const island = drawPath("0,108 70,110 104,116 116,140 122,168 138,190 0,194", 0.9);
  return {
    sky: ["#202A55", "#5A5790", "#F09F7E", "#FFDA96"],
    sun: { x: 236, y: 162, radius: 12, color: "#FFF7D6" },
    clouds: createDetail("#FFC9A673", placeMotifs(drawCloud, "190,78,100 340,94,-70")),
    layers: [
      createLayer("#C58E9A", drawRidge("290,176 330,162 360,166 400,154", 0.6)),
      createLayer(["#E8A990", "#1D4F72", 216], drawPlane(174)),
      createDetail("#FFEDBE", drawGlitter(236, 174, 228)),
      createLayer(
        "#4B3A55",
        arch,
        island,
        drawPath("142,192 148,166 156,160 162,178 166,193 M308,194 314,176 322,182 328,194", 0.8),
      ),
      createLayer(
        "#D98C68",
        clipRight(
          clipLeft(clipBelow(arch, "196,150 212,136 246,137 250,146"), "250,110 250,200"),
          "204,120 198,160 202,176 188,196",
          1,
        ),
        clipRight(arch, "270,116 276,148 283,160 282,176 290,196", 1),
        clipRight(island, "86,110 102,136 104,160 116,194", 1),
      ),
      createLayer(
        "#EBCDB4",
        clipAbove(arch, "176,134 196,132 206,126 220,131 236,125 256,129 266,126 288,140", 1),
      ),
      createDetail("#2F284366", drawStrata(island, "128,2 146,3 164,2 178,2", 16)),
      createLayer(
        "#9A9A4E",
        clipAbove(island, "0,120 70,118 106,121", 1),
        scatterAlong(drawShrub, "0,110 60,112", 8, 5),
      ),
      createLayer(
        "#FFF4E0",
        drawPath("76,112 78,86 86,86 88,112"),
        drawBoxes("52,104,16,8"),
        drawWisps("190,195,28,1.4 288,195,44,1.4 80,194,84,1.6"),
      ),
      createLayer("#FFD067", drawBoxes("79,78,6,7")),
      createLayer(
        "#2C2843",
        drawPath("77,78 82,72 87,78 M50,104 54,99 66,99 70,104"),
        drawBoxes("75,84,14,2 81,94,2,4"),
        placeMotifs(drawBird, "272,88,15 292,98,10 256,100,8"),
      ),
      createLayer(
        "#173550",
        drawRidge("0,216 Q60,206 120,218 Q200,230 290,220 Q350,210 400,216", 0.4),
      ),
    ],
    foreground: [
      ...placeMotifs(drawShrub, "18,238,22 382,236,20"),
      ...placeMotifs(drawBoulder, "52,238,10"),
    ],
    focusX: 190,
  };
}
