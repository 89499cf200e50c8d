import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createGlow,
  createLayer,
  drawBoulder,
  drawDot,
  drawEllipses,
  drawPath,
  drawRidge,
  drawStrokes,
  drawWisps,
  placeMotifs,
  scatterWithin,
} from "../kit";
import { drawCanopy, drawTreeFern } from "../motifs/plants";

/** A lava fountain in the crater of Kīlauea lighting its plume, below Mauna Loa. */
export function createHawaiiVolcanoesScene(): Scene {
  const farWall = drawRidge("0,150 50,144 96,148 150,142 250,144 300,140 350,148 400,144", 0.9);
  const fountain = drawPath(
    "184,190 Q196,176 195,150 200,158 Q200,136 205,116 Q211,134 210,152 216,142 Q214,174 228,190",
    1.2,
  );
  const plume = placeMotifs(
    drawCanopy,
    "206,156,20 198,132,24 212,112,30 230,90,34 262,74,32 298,66,24 328,62,14",
  );
  return {
    sky: ["#0C0D24", "#211A46", "#5E2B55", "#B8464A"],
    hasStars: true,
    layers: [
      createLayer("#3A2346", drawRidge("0,124 Q60,100 116,102 Q240,116 400,142", 0)),
      createLayer(["#5A2C55", "#F0702F", 160], plume),
      createLayer(
        ["#B8484C80", "#FFB347", 160],
        placeMotifs(drawCanopy, "206,158,14 202,136,15 212,118,19 226,100,20 250,86,15"),
      ),
      createLayer(["#47203A", "#B83A2B", 186], farWall),
      createDetail(
        "#2A142C80",
        drawPath(
          "0,150 50,144 62,160 54,190 0,200 M96,148 110,147 104,166 112,186 88,186 M144,143 152,143 148,164 154,182 138,182 M262,143 272,142 278,182 260,182 266,162 M300,140 318,143 324,188 304,186 308,164 M350,148 400,144 400,200 344,190",
          1.2,
        ),
        drawWisps("120,158,50,1 280,166,56,1 160,172,40,0.8"),
      ),
      createLayer("#3B1727", drawRidge("0,190 Q200,172 400,190", 0.6)),
      createGlow("#FF7A2ECC", 206, 176, 112),
      createLayer(
        "#FF9A2E",
        drawWisps("206,187,66,4"),
        drawStrokes(
          "190,188 C140,194 170,200 104,204 M222,188 C280,192 236,200 304,206 M204,188 C186,200 236,204 196,222",
          5,
          1.4,
        ),
        drawStrokes(
          "150,196 120,192 84,196 M250,196 290,192 330,197 M208,204 250,210 270,218 M160,200 168,209 140,216",
          1.6,
          0.5,
        ),
        fountain,
      ),
      createLayer(
        "#FFF0A8",
        drawPath("196,189 Q202,172 205,138 Q208,172 216,189", 1),
        drawWisps("206,188,30,1.6"),
        scatterWithin(drawDot, drawEllipses("206,138,22,30"), 30, 1.7),
      ),
      createLayer(
        "#1C1124",
        drawRidge("0,168 40,176 70,198 110,212 200,222 290,214 330,200 364,178 400,170", 1.2),
        placeMotifs(drawTreeFern, "72,206,52 326,208,-44"),
      ),
    ],
    foreground: [
      ...placeMotifs(drawTreeFern, "18,238,96 386,236,-80"),
      ...placeMotifs(drawBoulder, "56,238,9 346,236,11"),
    ],
  };
}
