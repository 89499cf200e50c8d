import type { Scene } from "../../../types/scene";
import {
  clipLeft,
  createDetail,
  createLayer,
  drawBird,
  drawBoulder,
  drawPath,
  drawPine,
  drawRidge,
  drawShrub,
  drawStreak,
  drawWisps,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";

/** The pale dikes of the Painted Wall, far above the Gunnison River. */
export function createBlackCanyonScene(): Scene {
  const paintedWall = drawRidge("188,244 204,196 212,150 222,118 226,84 240,74 310,70 400,62");
  const southRim = drawRidge(
    "0,78 60,84 84,92 92,124 108,132 116,168 134,180 146,216 166,244",
    1.3,
  );
  const dikes = drawPath(
    "225,112 256,98 282,102 330,86 400,76 400,81 334,92 284,109 258,102 M213,152 250,130 278,134 304,136 336,116 400,108 400,115 340,123 308,143 276,141 252,135 M205,192 246,170 274,172 330,152 400,144 400,148 334,158 276,179 248,174 M276,136 292,118 320,96 296,121 282,136 M250,171 262,152 280,139 266,155 255,171 M338,120 354,132 390,131 352,136 M260,206 310,190 372,186 312,194",
    1.5,
  );
  return {
    sky: ["#1A1C38", "#5B4A70", "#F0A878", "#FFE0A8"],
    sun: { x: 158, y: 88, radius: 14, color: "#FFF1CE" },
    clouds: createLayer("#FFC5A166", drawWisps("90,58,60,3.5 280,48,56,3")),
    layers: [
      createLayer("#C9939A", drawRidge("0,106 140,104 160,112 180,104 400,100", 0.6)),
      createLayer(
        ["#96728C", "#C49AA0", 200],
        drawRidge("60,102 132,108 146,134 160,150 172,190 180,150 192,132 198,108 260,98"),
      ),
      createLayer(
        "#5F506F",
        drawRidge(
          "60,96 108,102 122,134 140,152 152,186 174,204 192,176 202,140 214,120 250,100",
          1.2,
        ),
      ),
      createLayer(
        "#A5E3DA",
        drawPath(
          "172,196 Q162,208 174,216 Q182,226 160,244 194,244 Q198,222 182,213 Q170,206 176,196",
        ),
      ),
      createLayer(["#54445A", "#1E2036", 236], paintedWall),
      createLayer(
        "#C4806C",
        clipLeft(paintedWall, "246,72 234,96 232,124 220,156 212,196 196,230", 1.3),
      ),
      createLayer("#F2CDBBD9", dikes),
      createDetail(
        "#12132673",
        scatterWithin(drawStreak, drawPath("244,78 400,68 400,190 220,190"), 44, 44),
      ),
      createLayer("#25243C", southRim),
      createLayer(
        ["#8A6474", "#25243C"],
        drawPath(
          "60,84 84,92 92,124 90,200 70,200 76,116 M92,124 108,132 116,168 114,226 100,226 102,164 M116,168 134,180 146,216 142,240 128,240 130,208 M22,81 38,82 44,124 42,190 26,190 32,124",
          1.3,
        ),
      ),
      createLayer(
        "#26333C",
        scatterAlong(drawShrub, "240,74 310,70 400,62", 20, 6),
        scatterAlong(drawShrub, "0,78 60,84 80,91", 9, 7),
      ),
      createDetail("#25243C", placeMotifs(drawBird, "176,130,9 190,70,8")),
    ],
    foreground: [...placeMotifs(drawPine, "20,238,74"), ...placeMotifs(drawBoulder, "380,236,18")],
    focusX: 214,
  };
}
