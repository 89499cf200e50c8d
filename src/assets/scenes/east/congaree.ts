import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createGlow,
  createLayer,
  drawBoxes,
  drawDot,
  drawForest,
  drawGrass,
  drawPath,
  drawPlane,
  drawRipple,
  drawShrub,
  drawStreak,
  drawStrokes,
  drawWisps,
  placeMotifs,
  scatterAlong,
  scatterWithin,
} from "../kit";
import { drawButtressedTrunk, drawCanopy, drawCypressKnee } from "../motifs/plants";

/** The boardwalk among buttressed cypress trunks, with fireflies at dusk. */
export function createCongareeScene(): Scene {
  const farTrunks = placeMotifs(
    drawButtressedTrunk,
    "20,168,60 104,166,56 136,168,66 172,164,44 236,164,48 262,168,62 330,166,58 384,168,66",
  );
  const trunks = placeMotifs(
    drawButtressedTrunk,
    "84,204,150 300,208,170 148,184,90 352,188,96 30,186,96",
  );
  return {
    sky: ["#0B2228", "#1B4A4A", "#5C9A7C", "#D9E8A0"],
    layers: [
      createGlow("#F4F7B8B3", 204, 140, 100),
      createLayer("#5E9478", farTrunks, drawForest(drawShrub, "0,164 400,164", 24, 9)),
      createLayer(["#A9CB8C", "#123C3E", 226], drawPlane(168)),
      createDetail(
        "#CFE8A84D",
        drawWisps("84,208,44,1 300,212,50,1 148,187,26,0.7 352,191,28,0.7 30,189,28,0.7"),
        scatterWithin(drawRipple, drawBoxes("0,174,400,54"), 26, 26),
      ),
      createLayer(
        "#17413F",
        trunks,
        placeMotifs(drawCypressKnee, "44,212,14 116,208,11 254,212,13 264,216,8 340,216,15"),
      ),
      createLayer(
        "#5C8A62",
        drawStrokes(
          "90,40 91,150 Q94,186 108,203 M293,40 292,150 Q288,190 272,207 M152,60 153,156 Q155,174 162,183",
          0.5,
          4,
        ),
      ),
      createDetail(
        "#0E2D2F",
        drawStrokes(
          "82,130 Q82,180 72,204 M86,150 88,204 M302,130 Q302,184 314,208 M298,150 294,208",
          0.3,
          2.4,
        ),
      ),
      createLayer(
        "#1B4D46",
        drawBoxes("0,-420,400,456"),
        scatterAlong(drawCanopy, "0,34 100,44 200,26 300,44 400,34", 26, 24),
      ),
      createDetail(
        "#17413F",
        drawStrokes("84,60 84,-200 M300,60 300,-200", 16, 12),
        drawStrokes(
          "84,20 Q110,-20 170,-50 M300,10 Q270,-30 220,-70 M84,0 Q50,-20 10,-60 M300,24 Q340,0 390,-40",
          9,
          3,
        ),
        drawBoxes("0,-420,400,360"),
        scatterAlong(drawCanopy, "0,-44 200,-62 400,-44", 14, 34),
      ),
      createDetail(
        "#0D2B2E",
        drawBoxes("0,-420,400,296"),
        scatterAlong(drawCanopy, "0,-116 200,-140 400,-116", 11, 42),
      ),
      createDetail(
        "#6F9C7C99",
        scatterAlong(drawStreak, "20,44 110,52 170,36", 22, 34),
        scatterAlong(drawStreak, "236,36 300,52 390,44", 22, 34),
      ),
      createLayer(
        "#C9A468",
        drawPath(
          "200,166 206,166 Q196,180 212,194 Q236,214 244,244 164,244 Q186,214 186,196 Q184,178 200,166",
        ),
      ),
      createLayer(
        "#4F3B2A",
        drawStrokes(
          "199,162 Q182,172 184,186 Q184,200 162,222 M207,162 Q198,172 214,184 Q238,200 246,222",
          0.6,
          2.6,
        ),
        drawBoxes(
          "163,220,3,22 175,206,2.4,17 183,188,1.8,12 187,172,1.2,8 243,218,3,22 229,198,2.4,16 213,183,1.8,12 203,171,1.2,8",
        ),
        drawBoxes(
          "187,186,18,0.6 186,193,25,0.7 185,201,35,0.8 182,210,45,1 177,220,57,1.1 171,231,68,1.2",
        ),
      ),
      createDetail("#F4F58A38", scatterWithin(drawDot, drawBoxes("40,110,320,100"), 44, 6)),
      createLayer("#FBFCA8", scatterWithin(drawDot, drawBoxes("40,110,320,100"), 44, 1.9)),
    ],
    foreground: placeMotifs(drawGrass, "14,238,38 36,238,24 386,234,36"),
  };
}
