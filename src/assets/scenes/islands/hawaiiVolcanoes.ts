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
  drawStrata,
  drawStreak,
  drawStrokes,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";
import { drawTreeFern } from "../motifs/plants";

/** The lava lake of Kīlauea lighting its plume at night, below Mauna Loa. */
export function createHawaiiVolcanoesScene(): Scene {
  const crater = drawPath(
    "48,166 Q110,146 204,148 Q300,146 356,166 Q310,206 204,208 Q100,206 48,166",
    0.6,
  );
  return {
    sky: ["#0C0D24", "#1F1A42", "#53284F", "#A63E45"],
    hasStars: true,
    layers: [
      createLayer("#33203F", drawRidge("0,132 Q70,106 130,108 Q240,118 400,146", 0)),
      createGlow("#FF6A2BB3", 204, 150, 140),
      createLayer(
        ["#8C3A5A33", "#FFA23F", 170],
        drawPath(
          "180,176 C186,150 160,140 170,122 C152,108 164,86 184,86 C180,64 204,52 224,58 C236,38 270,40 280,52 C306,46 326,62 316,76 C312,92 290,94 280,92 C280,110 262,118 250,116 C254,134 232,140 228,176",
        ),
      ),
      createDetail(
        ["#FF8A3C22", "#FFD36B", 170],
        drawPath(
          "194,176 C198,152 180,142 190,128 C180,112 196,100 208,104 C208,84 232,76 244,84 C262,78 268,98 250,104 C244,118 232,120 228,122 C234,140 214,146 216,176",
        ),
      ),
      createLayer("#24152B", drawRidge("0,150 Q200,138 400,152", 0.5)),
      createLayer(["#8A2A2C", "#F0642A", 184], crater),
      createDetail(
        "#4D182880",
        drawStrata(crater, "154,2 161,1.5 168,2"),
        scatterAlong(drawStreak, "76,157 140,149 260,149 330,157", 30, 20),
      ),
      createLayer(
        "#FFB63B",
        drawPath("92,190 Q130,174 204,174 Q280,174 316,190 Q260,210 204,208 Q140,210 92,190", 0.5),
      ),
      createLayer(
        "#8F2726",
        drawPath(
          "108,189 140,180 166,182 150,190 M156,191 174,183 196,187 186,196 M222,184 250,179 270,185 240,191 M194,197 204,188 234,193 226,201 M244,194 276,187 300,191 262,200 M124,194 150,193 178,199 160,204",
          0.8,
        ),
      ),
      createLayer(
        "#FFF2B0",
        drawPath("190,182 198,170 199,158 203,166 206,148 210,166 214,160 214,172 222,182"),
        scatterWithin(drawDot, drawEllipses("206,150,20,16"), 14, 1.6),
      ),
      createLayer(
        "#1A1022",
        drawRidge("0,172 48,168 84,190 140,204 204,209 270,204 322,188 356,168 400,174", 1),
      ),
      createDetail(
        "#F0642A",
        drawStrokes(
          "214,210 228,217 218,222 240,232 M228,217 262,215 284,222 M90,200 78,210 92,218",
          1.6,
          0.4,
        ),
      ),
    ],
    foreground: [
      ...placeMotifs(drawTreeFern, "24,238,84 380,236,-66"),
      ...placeMotifs(drawBoulder, "56,238,9 346,236,11"),
    ],
  };
}
