import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBoulder,
  drawConifer,
  drawFarConifer,
  drawForest,
  drawPath,
  drawRidge,
  drawStrokes,
  drawWisps,
  placeMotifs,
} from "../kit";

/** The granite spires of the Arrigetch Peaks under the midnight sun. */
export function createGatesOfTheArcticScene(): Scene {
  const spires = drawPath(
    "20,200 52,140 66,132 Q80,110 84,86 94,96 104,128 114,120 Q132,86 134,48 143,54 Q150,96 166,124 176,116 184,96 192,108 204,152 222,158 238,124 Q252,98 256,58 264,46 Q272,90 286,114 296,104 304,80 314,92 Q322,128 344,142 386,200",
    0.6,
  );
  return {
    sky: ["#14303F", "#39707A", "#CFC58F", "#FFE2A0"],
    sun: { x: 215, y: 126, radius: 11, color: "#FFF7D6" },
    clouds: createDetail("#FFF0C04D", drawWisps("60,72,56,2 90,80,40,1.5 340,56,50,2")),
    layers: [
      createLayer(
        "#9DB09A",
        drawRidge("0,138 22,116 44,140 120,150 200,160 226,146 300,150 356,128 374,108 400,134"),
      ),
      createLayer(["#2C4859", "#64858A", 195], spires),
      createLayer(
        ["#F7D592", "#9FA586", 185],
        drawPath(
          "134,48 143,54 Q150,96 166,124 170,170 152,140 148,116 139,92 M84,86 94,96 104,128 112,176 96,146 91,116 M184,96 192,108 204,152 206,178 190,144 M264,46 256,58 Q252,98 238,124 222,158 226,184 248,144 253,122 262,94 M304,80 296,104 286,114 280,168 296,136 303,110",
          0.6,
        ),
      ),
      createDetail(
        "#1C344566",
        drawStrokes(
          "130,92 Q128,124 118,152 M136,104 134,160 M270,96 Q270,130 264,162 M312,110 318,156 M78,120 70,160",
          0.3,
          1.6,
        ),
      ),
      createLayer(
        "#E3EBDD",
        drawPath(
          "104,128 114,122 112,140 118,158 108,150 M166,124 176,118 175,138 181,156 170,146 M286,114 277,140 268,158 282,148 M322,132 334,160 324,152",
          0.8,
        ),
      ),
      createLayer("#8E9A55", drawRidge("0,186 200,180 400,186", 0.4)),
      createLayer(
        ["#FFEDB8", "#8FC4BC"],
        drawStrokes("214,181 C190,188 240,192 208,202 C170,212 226,222 190,244", 1, 16),
        drawStrokes("214,200 C250,210 226,222 252,242", 1, 5),
      ),
      createLayer(
        "#4F6B47",
        drawPath(
          "0,150 Q70,180 130,190 Q160,196 180,204 Q130,216 120,260 0,260 M400,152 Q350,176 300,186 Q270,194 252,204 Q290,218 300,260 400,260",
          0.6,
        ),
      ),
      createDetail(
        "#7F8A48",
        drawPath(
          "0,150 Q70,180 130,190 Q70,190 0,166 M400,152 Q350,176 300,186 Q356,186 400,168",
          0.6,
        ),
      ),
      createLayer(
        "#27443B",
        drawForest(drawFarConifer, "0,200 Q80,210 160,238", 26, 15),
        drawForest(drawFarConifer, "260,238 Q330,212 400,202", 22, 15),
      ),
    ],
    foreground: [
      ...placeMotifs(drawBoulder, "30,236,18 58,238,9"),
      ...placeMotifs(drawConifer, "384,236,64"),
    ],
  };
}
