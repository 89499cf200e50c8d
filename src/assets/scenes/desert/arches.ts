import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  clipLeft,
  clipRight,
  createDetail,
  createLayer,
  drawBoulder,
  drawCloud,
  drawPath,
  drawRidge,
  drawShrub,
  drawStrata,
  drawStrokes,
  placeMotifs,
} from "../kit";

/** Delicate Arch at sunset, with the La Sal Mountains behind it. */
export function createArchesScene(): Scene {
  const skyline =
    "0,160 50,152 110,160 170,158 204,140 226,150 262,136 292,146 326,122 352,140 374,132 400,146";
  const range = drawRidge(skyline);
  const arch = drawPath(
    "134,212 146,188 147,160 152,128 158,98 168,72 184,58 212,54 238,58 252,72 258,100 256,130 250,156 246,168 254,182 262,212 226,212 232,186 236,170 233,158 236,128 232,102 Q222,80 206,82 Q190,86 186,110 182,146 184,176 192,212",
    0.6,
  );
  const mesas = drawRidge(
    "0,170 22,168 28,152 66,150 72,166 100,178 280,182 300,172 306,162 350,161 356,172 400,178",
    0.6,
  );
  const bowl = drawRidge("0,196 Q70,214 130,206 Q200,196 270,206 Q340,214 400,194", 0);
  return {
    sky: ["#261E4E", "#7F406C", "#EC8560", "#FFD08A"],
    sun: { x: 92, y: 122, radius: 18, color: "#FFF1C9" },
    hasStars: true,
    clouds: createLayer("#FFC7A066", placeMotifs(drawCloud, "64,84,80 322,90,-74")),
    layers: [
      createLayer(["#A8688E", "#EBA088", 180], range),
      createLayer(
        "#FFE2D0",
        clipAbove(
          range,
          "180,142 200,149 208,146 216,152 240,142 258,147 270,143 300,138 312,145 322,136 336,147 348,142 372,143 400,136",
          1,
        ),
      ),
      createLayer(["#B65C60", "#E39170", 205], mesas),
      createDetail("#FFC39A4D", drawStrata(mesas, "156,1.5 166,2 186,1.5")),
      createLayer(["#9C3C30", "#7A2C2E"], arch),
      createLayer(
        "#EE8747",
        clipLeft(arch, "226,52 194,66 177,86 170,120 164,156 168,184 160,214", 0.8),
        clipLeft(
          clipRight(arch, "214,50 214,214"),
          "213,84 226,86 239,104 242,134 238,162 240,182 238,214",
          0.5,
        ),
      ),
      createDetail(
        "#5C1F284D",
        drawStrata(arch, "70,2 92,1.2 116,1.5 142,1.2 165,3.5 180,1.2 192,1.5", -10),
      ),
      createLayer(["#C25B3A", "#6B2830", 240], bowl),
      createDetail(
        "#F39A5E59",
        drawStrokes(
          "130,211 Q210,200 290,214 M70,217 Q190,208 250,219 M300,215 Q350,214 396,202",
          2.2,
          0.3,
        ),
      ),
      createLayer(
        "#4E1D2A",
        drawRidge("0,210 Q60,214 120,232 Q260,232 330,222 Q370,212 400,214", 0),
      ),
    ],
    foreground: [
      ...placeMotifs(drawBoulder, "18,236,26 48,238,12"),
      ...placeMotifs(drawShrub, "372,234,20"),
    ],
  };
}
