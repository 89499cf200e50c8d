import type { Scene } from "../../types/scene";
import {
  createLayer,
  drawCloud,
  drawConifer,
  drawFacets,
  drawFarConifer,
  drawForest,
  drawPath,
  drawRidge,
  placeMotifs,
} from "./kit";

/** Wooded hills and a river, for a park without its own scene. */
export function createNeutralScene(): Scene {
  const range = "0,138 48,112 92,134 150,92 204,132 240,120 290,144 350,108 400,132";
  return {
    sky: ["#10283A", "#34657A", "#A9C0B4", "#F6DDAE"],
    sun: { x: 268, y: 108, radius: 16, color: "#FFF4D6" },
    clouds: createLayer("#FFF4D64D", placeMotifs(drawCloud, "70,84,80 330,70,-60")),
    layers: [
      createLayer(["#6F959F", "#B4C6B6", 180], drawRidge(range)),
      createLayer("#F3E2BA66", drawFacets(range, "right", 170)),
      createLayer(
        "#5A8C88",
        drawForest(drawFarConifer, "0,160 Q90,150 200,178 Q310,156 400,164", 80, 10),
      ),
      createLayer(
        "#3A706F",
        drawForest(drawFarConifer, "0,192 Q100,176 200,188 Q320,196 400,180", 60, 15),
      ),
      createLayer(
        "#D5DDBF",
        drawPath(
          "204,178 Q170,190 222,200 Q250,210 170,240 270,240 Q296,206 236,195 Q190,188 208,178",
        ),
      ),
      createLayer(
        "#1E494D",
        drawForest(drawConifer, "0,208 Q100,208 200,244", 18, 30),
        drawForest(drawConifer, "270,244 Q330,214 400,210", 12, 30),
      ),
    ],
    foreground: placeMotifs(drawConifer, "18,238,104 48,238,66 380,236,88"),
  };
}
