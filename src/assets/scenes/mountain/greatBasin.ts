import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createGlow,
  createLayer,
  drawBoulder,
  drawBoxes,
  drawConifer,
  drawDot,
  drawFarConifer,
  drawForest,
  drawPath,
  drawRidge,
  drawShrub,
  drawStrokes,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";

/** An ancient bristlecone pine below Wheeler Peak and the Milky Way. */
export function createGreatBasinScene(): Scene {
  const peak = drawRidge(
    "0,170 40,148 76,118 92,114 112,136 128,130 142,102 160,96 200,128 260,156 330,166 400,158",
  );
  const galaxy = drawPath("10,170 90,80 200,0 400,-140 400,-70 230,50 140,120 80,180");
  const trunk = [
    ...drawPath(
      "232,232 Q256,214 250,190 Q242,166 258,146 278,148 Q268,168 280,188 Q288,214 312,232",
    ),
    ...drawStrokes(
      "264,156 Q246,128 258,108 Q266,92 256,70 M270,156 Q292,138 290,116 Q290,100 306,88 M256,176 Q228,168 222,148 Q218,136 202,132 M276,182 Q306,176 316,156 Q322,144 340,142",
      13,
      0.8,
    ),
    ...drawStrokes(
      "254,122 Q238,114 236,94 M260,102 Q276,94 276,78 M291,122 Q308,122 318,110 M224,152 Q232,140 228,126 M314,160 Q306,148 310,138",
      4.5,
      0.5,
    ),
  ];
  return {
    sky: ["#070B24", "#171F52", "#3B4488", "#9A7FAA"],
    hasStars: true,
    layers: [
      createLayer(
        "#B9B0F214",
        drawPath("0,180 70,90 170,10 420,-170 430,-70 230,50 130,130 90,180", 5),
      ),
      createDetail(
        "#D5C4FF1A",
        drawPath("40,170 100,90 200,14 420,-140 420,-104 214,40 120,116 70,176", 5),
      ),
      createGlow("#E2C9FF59", 130, 76, 70),
      createLayer(
        "#FFFFFFB3",
        scatterWithin(drawDot, galaxy, 210, 1),
        scatterWithin(drawDot, drawBoxes("0,20,400,120"), 46, 1.5),
        drawStrokes("330,44 366,28", 1.2, 0.1),
      ),
      createLayer(["#262C5E", "#585690", 195], peak),
      createLayer(
        ["#9A9FD6", "#585690", 190],
        drawPath(
          "142,102 160,96 156,124 164,150 156,190 112,190 124,160 128,130 M76,118 92,114 84,142 88,190 0,190 0,170 40,148",
        ),
      ),
      createLayer(
        "#D5DAF7",
        drawPath(
          "153,100 148,124 130,150 140,122 M163,102 180,120 196,142 172,124 M86,118 78,140 56,156 72,136 M98,128 110,150 122,162 104,156",
          1.4,
        ),
      ),
      createLayer("#1F2850", drawForest(drawFarConifer, "0,186 Q140,200 400,182", 76, 13)),
      createLayer(
        "#2E2F58",
        drawRidge("0,218 120,222 220,216 300,212 400,204"),
        scatterAlong(drawBoulder, "0,218 220,217 400,205", 20, 7),
      ),
      createLayer(
        "#2A6460",
        placeMotifs(drawShrub, "336,148,19 318,116,16 352,160,13 304,94,13 322,134,12 204,138,13"),
      ),
      createLayer(["#F2CFA0", "#A8704E"], trunk),
      createLayer(
        "#4F3040",
        drawStrokes(
          "252,230 Q270,208 260,186 Q252,166 266,146 M284,230 Q280,204 270,188 Q262,170 276,150 290,128 M300,230 Q284,210 279,192 M258,140 Q252,124 260,108",
          4,
          0.6,
        ),
      ),
    ],
    foreground: [
      ...placeMotifs(drawConifer, "14,238,80"),
      ...placeMotifs(drawBoulder, "44,238,11 384,236,16"),
    ],
    focusX: 218,
  };
}
