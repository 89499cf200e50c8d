import type { Scene } from "../../../types/scene";
import {
  clipAbove,
  createDetail,
  createLayer,
  drawBoulder,
  drawBoxes,
  drawForest,
  drawPath,
  drawPlane,
  drawRidge,
  drawRipple,
  drawShrub,
  drawStrata,
  drawStreak,
  drawStrokes,
  drawWisps,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";
import { drawFoliage } from "../motifs/plants";

/** Brandywine Falls fanning over shale ledges in autumn. */
export function createCuyahogaValleyScene(): Scene {
  const falls = drawPath(
    "192,98 232,100 Q238,104 238,118 Q250,122 252,144 Q266,152 268,172 Q280,182 282,204 134,204 Q136,184 150,176 Q152,158 166,148 Q168,126 184,118 Q184,102 192,98",
    0.5,
  );
  const cliff = drawRidge("0,96 120,92 190,99 236,101 300,90 400,92", 0.7);
  const walls = drawPath(
    "0,70 100,74 150,96 158,110 140,116 144,130 122,138 124,158 102,168 104,190 84,206 0,214 M400,70 314,72 266,94 262,108 282,116 280,134 300,144 298,166 318,178 322,206 400,214",
    1,
  );
  return {
    sky: ["#23304F", "#5F7899", "#FBDDA8", "#FFE9B8"],
    sun: { x: 208, y: 72, radius: 11, color: "#FFF8DE" },
    layers: [
      createLayer("#EDB877", drawForest(drawShrub, "100,84 200,98 320,82", 16, 13)),
      createLayer(["#94694F", "#4B4650", 200], cliff),
      createDetail(
        "#3D2F3659",
        drawStrata(cliff, "108,4 122,2 134,2 148,2.5 162,1.5 176,2 188,1.5"),
      ),
      createLayer(["#FFFDF4", "#B2D6DE"], falls),
      createLayer(
        "#6F97A88C",
        drawStrokes(
          "196,104 Q190,112 190,126 M208,104 206,120 M222,104 Q228,112 228,126 M182,126 Q174,138 174,154 M198,128 Q192,142 192,160 M216,124 218,148 M236,128 Q242,140 241,156 M166,156 Q158,168 158,184 M182,160 Q176,176 176,196 M206,154 204,184 M228,156 Q233,172 232,192 M252,156 Q258,170 258,186 M150,184 146,200 M216,178 217,200 M268,182 272,200 M192,178 190,200",
          2.8,
          0.3,
        ),
      ),
      createDetail(
        "#7FA6B566",
        scatterWithin(drawStreak, clipAbove(falls, "0,184 400,184"), 70, 15),
      ),
      createLayer(["#7FB0AC", "#1F4650"], drawPlane(202)),
      createLayer(
        "#F8FDFA",
        scatterAlong(drawShrub, "132,203 284,203", 26, 6),
        drawWisps("208,209,72,1.2 222,217,44,1 196,224,26,0.8"),
      ),
      createLayer("#43323A", walls),
      createDetail(
        "#8A5F4A99",
        drawStrokes(
          "70,112 156,109 M60,132 142,129 M40,158 122,157 M30,186 102,188 M340,110 264,107 M350,136 282,133 M370,166 300,165",
          0.3,
          2.6,
        ),
      ),
      createLayer(
        "#96342A",
        drawFoliage(
          "0,52 60,48 116,66 152,94 110,100 70,116 0,120 M400,50 340,46 296,64 264,92 306,98 344,114 400,118 M0,138 50,158 96,212 0,220 M400,134 360,154 320,208 400,220",
        ),
      ),
      createLayer(
        "#DD6A2B",
        drawFoliage(
          "0,52 60,48 110,66 140,86 96,82 60,92 0,84 M400,50 340,46 298,64 274,84 320,80 356,92 400,82 M0,138 46,156 72,186 0,172 M400,134 362,154 340,182 400,168",
        ),
      ),
      createLayer(
        "#F8B545",
        drawFoliage(
          "30,52 62,49 104,66 66,66 M372,50 340,47 304,64 342,64 M6,140 40,154 14,154 M396,136 368,152 392,151",
        ),
        scatterWithin(drawRipple, drawBoxes("110,208,200,20"), 10, 7),
      ),
      createLayer(
        "#2A2630",
        drawRidge("0,204 70,210 130,232 280,234 340,212 400,204"),
        placeMotifs(drawBoulder, "286,226,11 118,226,10"),
      ),
    ],
    foreground: placeMotifs(drawShrub, "16,238,24 386,236,22"),
  };
}
