import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  createDetail,
  createLayer,
  drawBoulder,
  drawBoxes,
  drawCloud,
  drawFarConifer,
  drawForest,
  drawGrass,
  drawPath,
  drawRidge,
  placeMotifs,
} from "../kit";
import { drawBison } from "../motifs/animals";
import { drawBoxwork } from "../motifs/boxwork";

/** Bison on the prairie, seen from under a cave ceiling of boxwork. */
export function createWindCaveScene(): Scene {
  const opening = "-9,170 30,150 50,112 86,82 140,64 210,58 280,66 326,88 356,120 374,154 409,172";
  const ceiling = clipAbove(drawBoxes("-9,-4,418,190"), opening, 1.2);
  return {
    sky: ["#1E1620", "#6F83B0", "#F8CDA0", "#FFE9B0"],
    sun: { x: 236, y: 134, radius: 28, color: "#FFF4CC" },
    layers: [
      createDetail("#FFF0DA80", placeMotifs(drawCloud, "136,106,84 300,104,-56")),
      createLayer(
        ["#A79BB4", "#E8C8A6", 176],
        drawRidge("0,150 Q60,130 120,146 Q180,152 240,158 Q320,136 400,148", 0.6),
      ),
      createLayer(
        "#6A8577",
        drawForest(drawFarConifer, "0,154 Q80,154 170,176", 32, 13),
        drawForest(drawFarConifer, "280,176 Q340,156 400,158", 22, 13),
      ),
      createLayer("#F0CF7E", drawRidge("0,174 Q100,162 220,172 Q320,178 400,168", 0)),
      createLayer(
        ["#D2A84E", "#8A8A42", 220],
        drawRidge("0,194 Q100,196 200,186 Q300,182 400,194", 0),
      ),
      createLayer("#43291F", placeMotifs(drawBison, "206,200,56 108,184,21 300,186,-22 76,174,11")),
      createLayer("#5C6636", drawForest(drawGrass, "0,210 Q200,202 400,212", 64, 9)),
      createLayer(["#1E1620", "#E09A52", 84], ceiling),
      createLayer("#1E1620", drawBoxes("-9,-420,418,417")),
      createLayer(
        ["#1E1620", "#4F2B28", 90],
        clipAbove(
          drawBoxwork(-4),
          "-9,164 26,145 46,108 84,77 140,59 210,53 282,61 330,84 360,117 378,150 409,166",
        ),
      ),
      createLayer(
        "#2E1F24",
        drawPath(
          "-9,132 22,146 40,176 48,206 96,224 200,232 300,226 350,208 362,178 380,148 409,136 409,260 -9,260",
          1.6,
        ),
      ),
    ],
    foreground: placeMotifs(drawBoulder, "22,238,16 378,236,18"),
  };
}
