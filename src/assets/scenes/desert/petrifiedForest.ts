import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createEllipse,
  createLayer,
  drawBoulder,
  drawBoxes,
  drawCloud,
  drawEllipses,
  drawGrass,
  drawPath,
  drawRidge,
  drawStrata,
  drawStrokes,
  placeMotifs,
  scatterWithin,
} from "../kit";

/** Agatized logs below the banded Tepees of the Painted Desert. */
export function createPetrifiedForestScene(): Scene {
  const tepees = drawRidge(
    "0,160 Q26,146 48,120 Q56,112 64,122 Q84,150 104,152 Q130,128 150,90 Q158,78 168,90 Q190,132 218,148 Q240,138 256,112 Q264,102 272,114 Q296,148 322,152 Q340,144 354,132 Q362,126 370,136 400,158",
    0.3,
  );
  const drawLog = () => drawPath("0,-100 150,-112 Q184,-104 186,-66 Q186,-30 156,-24 0,0", 1.2);
  const drawLogEnd =
    (radius: number, x = 0, y = -50) =>
    () =>
      drawPath(createEllipse([x, y], radius * 0.84, radius, 9).join(" "), radius < 50 ? 2.2 : 0.8);
  const logs = "208,230,52 330,200,18 56,210,22";
  return {
    sky: ["#1A2650", "#4A5E9A", "#D2B4C8", "#FFE0C0"],
    sun: { x: 306, y: 92, radius: 13, color: "#FFF5DE" },
    clouds: createLayer("#FFE6DC80", placeMotifs(drawCloud, "70,76,84 236,64,-56")),
    layers: [
      createLayer(
        "#E3A5A0",
        drawRidge("0,140 100,138 110,132 210,134 216,140 300,136 400,130", 0.5),
      ),
      createLayer("#B5605C", tepees),
      createLayer("#F2DCD0", drawStrata(tepees, "100,6 122,7 148,5")),
      createLayer("#8478AC", drawStrata(tepees, "112,5 134,11 158,12")),
      createLayer(
        "#33265A4D",
        drawPath(
          "158,84 Q153,84 150,90 Q130,128 104,152 96,178 150,178 Q162,130 158,84 M56,116 48,120 Q26,146 0,160 0,178 46,178 M264,107 256,112 Q240,138 218,148 212,178 256,178 M362,130 354,132 Q340,144 322,152 318,178 354,178",
        ),
        drawStrokes("166,110 178,172 M174,122 198,170 M270,126 282,172 M62,134 74,172", 0.3, 3),
      ),
      createLayer(["#E5B496", "#85566A", 238], drawRidge("0,176 Q200,168 400,178", 0)),
      createDetail(
        "#5C385866",
        drawEllipses("232,228,70,5 340,199,26,2.4 68,209,32,3"),
        scatterWithin(drawBoulder, drawBoxes("0,186,400,46"), 30, 3),
      ),
      createLayer("#6E3230", placeMotifs(drawLog, logs)),
      createDetail(
        "#B5603C",
        drawStrokes(
          "226,184 290,178 M234,196 298,190 M236,210 296,204 M338,186 360,184 M66,193 92,190 M68,201 94,198",
          2.6,
          0.8,
        ),
      ),
      createLayer(
        "#3F1E26",
        placeMotifs(drawLogEnd(54), logs),
        drawStrokes("258,174 Q276,196 262,221", 2),
      ),
      createLayer("#C9553C", placeMotifs(drawLogEnd(46), logs)),
      createLayer("#EDAE55", placeMotifs(drawLogEnd(31, -5, -56), logs)),
      createLayer("#8E6496", placeMotifs(drawLogEnd(20, 8, -40), logs)),
      createLayer("#FFF0E4", placeMotifs(drawLogEnd(12, -6, -54), logs)),
      createDetail(
        "#3F1E2666",
        drawStrokes("208,204 194,186 M208,204 226,196 M208,204 204,226", 0.3, 1.4),
      ),
    ],
    foreground: [
      ...placeMotifs(drawGrass, "16,236,28 388,234,24"),
      ...placeMotifs(drawBoulder, "364,234,9"),
    ],
  };
}
