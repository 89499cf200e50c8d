import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  drawBoulder,
  drawDot,
  drawEllipses,
  drawForest,
  drawPath,
  drawRidge,
  drawShrub,
  drawWisps,
  placeMotifs,
  scatterWithin,
} from "../kit";
import { drawSilversword } from "../motifs/plants";

/** Sunrise over the cinder cones of Haleakalā, above the clouds, with a silversword. */
export function createHaleakalaScene(): Scene {
  const rim = "0,96 36,104 74,126 104,132 140,152 220,160 268,146 300,122 330,118 366,100 400,104";
  const cones = drawPath(
    "62,196 Q90,176 104,154 Q120,149 138,154 Q152,178 186,196 M226,178 Q244,166 252,152 Q262,149 272,152 Q280,168 302,178 M176,172 Q188,164 193,157 Q199,155 205,157 Q210,166 222,172",
  );
  const nearCone = drawPath("150,226 Q190,204 208,178 Q230,171 254,178 Q272,206 320,226");
  return {
    sky: ["#1A1840", "#4B3479", "#E07F78", "#FFD58C"],
    sun: { x: 190, y: 116, radius: 16, color: "#FFF5D0" },
    hasStars: true,
    clouds: createDetail("#FFB99A66", drawWisps("90,80,70,2.5 310,72,60,2")),
    layers: [
      createLayer("#A4709B", drawPath("206,134 Q232,126 246,116 254,115 Q274,128 304,134")),
      createLayer(["#FFE2BE", "#E9A2A0", 160], drawForest(drawShrub, "0,132 400,132", 30, 7)),
      createDetail("#D58C9F", drawForest(drawShrub, "0,146 400,148", 20, 8)),
      createLayer(["#5D3563", "#A35A68", 180], drawRidge(rim)),
      createDetail(
        "#C5756D80",
        drawPath(
          "36,104 74,126 104,132 92,152 66,140 56,156 44,128 M300,122 268,146 290,162 304,142 322,156 330,118",
          1,
        ),
      ),
      createLayer(
        ["#C97858", "#7A3A45"],
        drawRidge("0,168 Q100,174 200,168 Q300,176 400,164", 0.3),
      ),
      createLayer("#7C3545", cones, nearCone),
      createLayer(
        "#EE8F56",
        drawPath(
          "126,152 138,154 Q152,178 186,196 146,197 Q134,176 126,152 M226,178 Q244,166 252,152 258,151 Q256,168 248,179 M176,172 Q188,164 193,157 198,156 194,173 M150,226 Q190,204 208,178 224,179 Q220,208 200,228",
        ),
      ),
      createLayer("#4A2238", drawEllipses("121,154,14,2.4 262,152,8,1.5 231,178,20,3.4")),
      createLayer(
        "#3F2038",
        drawRidge("0,204 Q70,204 150,224 Q260,232 320,212 Q360,202 400,200", 0.5),
      ),
      createLayer("#A2487A", drawPath("301,206 Q290,178 304,150 Q318,178 307,206")),
      createDetail(
        "#E9A6BE",
        scatterWithin(drawDot, drawPath("300,198 298,176 304,156 310,176 308,198"), 26, 2),
      ),
      createLayer("#D3DDD9", placeMotifs(drawSilversword, "304,226,26 274,232,14 74,218,13")),
    ],
    foreground: placeMotifs(drawBoulder, "20,238,20 48,238,10 380,236,16"),
  };
}
