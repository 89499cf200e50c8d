import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBoulder,
  drawBoxes,
  drawBroadleaf,
  drawForest,
  drawGrass,
  drawPath,
  drawRidge,
  drawShrub,
  drawStrokes,
  placeMotifs,
  scatterAlong,
} from "../kit";
import { drawBat } from "../motifs/animals";

/** Daylight falling down the stairs of the Historic Entrance, seen from inside the cave. */
export function createMammothCaveScene(): Scene {
  const drawVault = (opening: string) =>
    drawPath(`${opening} -40,260 -40,-420 440,-420 440,260`, 1.1);
  return {
    sky: ["#16141F", "#7DB58A", "#E4F2B4", "#FBFBD8"],
    layers: [
      createLayer("#A5CE86", scatterAlong(drawBroadleaf, "100,150 310,150", 9, 60)),
      createLayer(
        "#5F9C5E",
        placeMotifs(drawBroadleaf, "126,160,84 288,160,92"),
        drawForest(drawShrub, "90,146 200,150 320,144", 14, 10),
      ),
      createLayer(["#7F9455", "#4A3A36", 214], drawRidge("0,160 150,158 210,146 270,158 400,160")),
      createLayer(
        "#5A4A3A",
        drawPath(
          "90,160 130,164 160,180 176,196 150,230 90,230 M320,158 280,164 250,180 244,198 270,230 320,230",
          1.4,
        ),
      ),
      createDetail(
        "#7FA85C",
        scatterAlong(drawGrass, "100,162 130,165 168,186", 9, 11),
        scatterAlong(drawGrass, "248,182 280,165 310,160", 9, 11),
      ),
      createLayer("#F1DDA8", drawPath("204,146 222,146 226,176 244,226 170,226 198,176")),
      createLayer(
        "#7C6248",
        drawBoxes(
          "203,151,20,1 202,156,22,1.2 200,162,25,1.4 199,168,27,1.6 197,175,30,1.8 193,183,36,2 188,192,44,2.3 183,202,53,2.6 176,214,64,3",
        ),
        drawStrokes(
          "203,138 196,166 168,208 168,226 M223,138 228,166 246,208 246,226 M184,184 184,200 M236,184 236,200",
          0.8,
          1.8,
        ),
      ),
      createLayer(
        "#A9794E",
        drawVault("330,260 312,176 308,124 282,90 232,74 170,78 124,98 100,130 96,176 84,260"),
      ),
      createDetail(
        "#E8FAF0B3",
        drawStrokes("150,88 149,184 M154,86 154,180 M146,92 145,170", 1.4, 0.4),
      ),
      createLayer(
        "#6B4638",
        drawVault(
          "320,260 326,190 332,130 322,110 304,104 298,78 262,70 250,60 170,62 152,72 114,78 106,100 84,112 76,170 96,200 120,260",
        ),
      ),
      createLayer(
        "#3F2B2F",
        drawVault(
          "290,260 318,214 352,186 360,110 340,92 332,66 286,54 270,42 150,44 130,54 88,60 78,86 52,102 46,180 84,214 110,260",
        ),
      ),
      createLayer(
        "#241B25",
        drawVault(
          "392,260 388,90 366,68 360,40 300,28 280,18 130,20 110,30 56,38 46,66 18,84 10,260",
        ),
      ),
      createDetail(
        "#1D161F",
        drawPath("-40,10 30,-4 50,-30 130,-44 260,-48 350,-32 376,0 440,14 440,-420 -40,-420", 1.6),
      ),
      createDetail(
        "#16111A",
        drawPath("-40,-70 40,-88 70,-112 200,-126 320,-114 360,-86 440,-70 440,-420 -40,-420", 1.6),
      ),
      createDetail(
        ["#FFF8C866", "#FFF8C800"],
        drawPath("180,80 206,76 176,232 110,232 M222,76 250,80 290,232 206,232"),
      ),
      createLayer(
        "#2F2229",
        drawRidge("0,214 70,212 130,228 280,228 330,212 400,214"),
        placeMotifs(drawBat, "252,108,17 270,124,11 182,104,10"),
      ),
    ],
    foreground: placeMotifs(drawBoulder, "20,238,26 54,238,12 378,236,22"),
  };
}
