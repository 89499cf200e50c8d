import type { Scene } from "../../../types/scene";
import {
  clipLeft,
  clipRight,
  createDetail,
  createLayer,
  drawBoulder,
  drawDot,
  drawEllipses,
  drawForest,
  drawPath,
  drawRidge,
  drawShrub,
  drawStrokes,
  drawWisps,
  placeMotifs,
  scatterWithin,
} from "../kit";
import { drawSilversword } from "../motifs/plants";

/** Sunrise over the cinder cones of Haleakalā, above the clouds, with a silversword. */
export function createHaleakalaScene(): Scene {
  const rim = "0,96 36,104 74,126 104,132 140,152 220,160 268,146 300,122 330,118 366,100 400,104";
  const cones = drawPath(
    "56,194 Q88,178 104,158 Q120,153 138,158 Q156,180 192,194 Q120,202 56,194 M222,176 Q242,166 252,154 Q262,151 272,154 Q282,168 306,177 Q262,182 222,176 M172,173 Q186,166 193,159 Q199,157 205,159 Q212,168 224,173",
    0.4,
  );
  const nearCone = drawPath("140,228 Q186,208 208,184 Q230,177 254,184 Q276,210 330,228", 0.4);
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
        ["#D98A62", "#8A4548"],
        drawRidge("0,168 Q100,174 200,168 Q300,176 400,164", 0.3),
      ),
      createLayer("#6E2C42", cones),
      createLayer(
        "#EE9860",
        clipRight(clipLeft(cones, "168,150 168,177 196,179 196,200"), "128,154 134,176 150,200", 1),
        clipLeft(clipRight(cones, "224,150 222,180"), "258,150 254,168 244,182", 1),
      ),
      createLayer("#63263A", nearCone),
      createLayer(["#F58A48", "#B84A3C"], clipLeft(nearCone, "222,178 214,204 192,230", 1)),
      createDetail(
        "#4A223859",
        drawStrokes(
          "232,190 232,220 M242,190 254,220 M250,190 276,218 M112,162 98,190 M120,162 118,192",
          0.3,
          2,
        ),
      ),
      createLayer("#38182E", drawEllipses("121,158,13,1.8 262,154,7,1.1 231,184,19,2.6")),
      createLayer(
        "#3F2038",
        drawRidge("0,204 Q70,204 150,224 Q260,232 320,212 Q360,202 400,200", 0.5),
      ),
      createLayer("#A2487A", drawPath("301,206 Q290,178 304,150 Q318,178 307,206")),
      createDetail(
        "#E9A6BE",
        scatterWithin(drawDot, drawPath("300,198 298,176 304,156 310,176 308,198"), 26, 2),
      ),
      createLayer("#D3DDD9", placeMotifs(drawSilversword, "304,226,28 272,234,13")),
    ],
    foreground: placeMotifs(drawBoulder, "20,238,20 48,238,10 380,236,16"),
  };
}
