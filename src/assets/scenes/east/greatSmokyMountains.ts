import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawConifer,
  drawFarConifer,
  drawForest,
  drawRidge,
  drawWisps,
  placeMotifs,
} from "../kit";
import { drawBear } from "../motifs/animals";

/** Blue ridges and valley fog at dawn, with a black bear and her cub. */
export function createGreatSmokyMountainsScene(): Scene {
  return {
    sky: ["#1F2A55", "#55629C", "#EDB5B0", "#FFE2B8"],
    sun: { x: 160, y: 92, radius: 14, color: "#FFF5DC" },
    clouds: createDetail("#FFD5C466", drawWisps("280,66,80,2.5 70,74,56,2")),
    layers: [
      createLayer(
        ["#A294C0", "#F5D3C8", 132],
        drawRidge(
          "0,108 34,96 62,102 96,100 134,112 180,108 222,94 250,88 284,100 316,98 352,108 400,96",
          0.7,
        ),
      ),
      createLayer(
        ["#8690C0", "#DDCAD6", 154],
        drawRidge(
          "0,118 40,112 78,122 128,134 170,128 204,116 236,120 272,110 320,124 360,120 400,130",
          0.7,
        ),
      ),
      createLayer(
        ["#5B76AC", "#BFC2DC", 178],
        drawRidge(
          "0,142 36,134 70,126 110,138 150,144 200,158 250,150 296,138 340,130 400,138",
          0.8,
        ),
      ),
      createDetail("#FFF1EAA6", drawWisps("190,158,90,4 60,162,70,3 330,160,60,3")),
      createLayer(
        ["#39608F", "#9AB0CF", 204],
        drawForest(
          drawFarConifer,
          "0,156 Q70,158 150,180 Q220,186 280,170 Q340,156 400,162",
          100,
          6,
        ),
      ),
      createDetail("#F1F0F6A6", drawWisps("170,196,110,5 40,192,60,3")),
      createLayer("#224A6A", drawForest(drawFarConifer, "0,186 Q90,200 170,216 400,200", 60, 13)),
      createLayer(
        "#122C42",
        drawRidge("150,244 200,214 226,202 300,198 400,186", 0.8),
        placeMotifs(drawBear, "280,201,-36 232,204,-18"),
        placeMotifs(drawConifer, "336,200,70 362,196,50"),
      ),
    ],
    foreground: placeMotifs(drawConifer, "14,238,104 40,238,66 390,236,90"),
  };
}
