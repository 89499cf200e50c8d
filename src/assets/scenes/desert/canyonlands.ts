import type { Scene } from "../../../types/scene";
import {
  clipBelow,
  createDetail,
  createLayer,
  drawEllipses,
  drawGrass,
  drawPath,
  drawRidge,
  drawShrub,
  drawStrokes,
  drawWisps,
  placeMotifs,
} from "../kit";

/** Sunrise through Mesa Arch, with Washer Woman and Monster Tower in the canyon. */
export function createCanyonlandsScene(): Scene {
  const arch = drawPath(
    "0,96 40,82 110,70 190,66 270,72 340,88 400,108 400,250 372,250 368,184 Q350,132 290,116 Q200,96 110,116 Q50,134 34,186 30,250 0,250",
    0.8,
  );
  const underside = clipBelow(
    arch,
    "14,200 26,150 60,114 120,96 200,88 280,96 340,118 376,156 390,204",
    0.8,
  );
  const towers = drawRidge(
    "30,190 90,184 106,172 109,150 113,146 117,152 119,168 124,168 125,152 130,148 133,154 139,153 141,174 160,186 250,190 266,178 270,160 310,159 314,174 370,186",
    0.5,
  );
  return {
    sky: ["#1A2148", "#4D4C80", "#F2A878", "#FFE4A0"],
    sun: { x: 206, y: 136, radius: 11, color: "#FFFBE6" },
    hasStars: true,
    clouds: createLayer("#F5B9A659", drawWisps("80,54,60,3.5 330,58,56,3")),
    layers: [
      createLayer(
        "#DDA098",
        drawRidge("0,152 140,152 190,150 226,146 250,134 266,142 288,128 310,142 400,150", 0.8),
      ),
      createLayer(
        "#CE8A82",
        drawRidge("0,162 70,160 76,168 168,170 172,163 226,163 232,172 400,168", 0.6),
      ),
      createLayer(["#8A4E64", "#C07A70", 205], towers),
      createDetail(
        "#F5B88A",
        drawEllipses("134,162,1.8,5"),
        drawStrokes("150,194 186,190 210,196 250,194 M170,202 220,204 290,198", 1.6, 0.5),
      ),
      createLayer(
        "#FFF3C680",
        drawStrokes(
          "206,136 152,150 M206,136 262,152 M206,136 180,178 M206,136 234,180 M206,136 206,168 M206,136 164,120 M206,136 250,120",
          4,
          0,
        ),
      ),
      createLayer(["#6A3038", "#4A2030"], arch),
      createLayer(["#FFB040", "#C2402A", 200], underside),
      createDetail(
        ["#FFE08C", "#F0803A"],
        clipBelow(
          underside,
          "22,210 32,168 44,144 70,123 120,106 200,98 280,106 330,123 358,148 370,172 380,210",
          0.6,
        ),
      ),
      createDetail(
        "#33142666",
        drawStrokes(
          "30,100 Q120,72 210,76 M180,82 Q290,78 380,118 M120,72 126,94 M262,72 256,92 M330,88 320,108 M60,82 70,106",
          2,
          0.5,
        ),
      ),
      createLayer("#562634", drawRidge("0,200 60,204 130,212 220,214 320,206 400,198")),
      createDetail(
        "#E5733E",
        drawStrokes("60,205 130,213 220,215 320,207", 2.2, 0.8),
        drawWisps("220,223,50,1 300,217,30,1"),
      ),
    ],
    foreground: [...placeMotifs(drawShrub, "18,236,22"), ...placeMotifs(drawGrass, "378,234,26")],
  };
}
