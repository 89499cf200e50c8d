import type { Scene } from "../../../types/scene";
import {
  createDetail,
  createGlow,
  createLayer,
  drawBoxes,
  drawBroadleaf,
  drawCloud,
  drawEllipses,
  drawFarBroadleaf,
  drawGlitter,
  drawPath,
  drawPlane,
  placeMotifs,
  scatterAlong,
} from "../kit";
import { repeatShape } from "../motifs/architecture";

/** The Gateway Arch framing the Old Courthouse, from across the Mississippi. */
export function createGatewayArchScene(): Scene {
  const arch = drawPath(
    "118,194 C136,100 166,46 200,46 C234,46 264,100 282,194 269,194 C254,108 230,52 200,52 C170,52 146,108 131,194",
  );
  const towers = drawBoxes(
    "20,150,22,44 46,132,20,62 70,146,18,48 92,120,22,74 142,148,20,46 238,142,22,52 288,126,22,68 314,148,18,46 336,136,24,58 364,154,26,40",
  );
  return {
    sky: ["#181F4A", "#3D4A8C", "#C98AA8", "#FFC98E"],
    hasStars: true,
    clouds: createDetail("#F7B8B066", placeMotifs(drawCloud, "72,84,88 330,72,-76")),
    layers: [
      createGlow("#FFE6A8B3", 200, 170, 90),
      createLayer(
        "#A87C9F",
        drawBoxes(
          "0,160,400,34 34,140,16,40 80,134,16,40 116,142,22,40 262,150,24,40 304,138,18,40 352,146,22,40",
        ),
        drawEllipses("299,126,9"),
      ),
      createLayer("#584D82", towers, drawPath("92,120 103,108 114,120")),
      createDetail(
        "#FFD98AB3",
        repeatShape(
          drawBoxes(
            "50,138,3,2 58,143,3,2 96,126,3,2 106,131,3,2 292,132,3,2 302,137,3,2 341,142,3,2 351,147,3,2 146,154,3,2 251,149,3,2",
          ),
          4,
          0,
          10,
        ),
      ),
      createLayer(
        "#FFF0D6",
        drawBoxes("172,174,56,18 190,158,20,16 198,136,4,8"),
        drawPath("186,174 200,167 214,174"),
      ),
      createLayer(
        "#3F8F88",
        drawPath("189,158 C189,138 211,138 211,158 M197,137 200,129 203,137"),
        repeatShape(drawBoxes("176,178,2,10"), 9, 5.75),
        repeatShape(drawBoxes("192.5,160,1.6,6"), 4, 4.5),
      ),
      createLayer(
        "#26404F",
        scatterAlong(drawFarBroadleaf, "0,192 166,192", 26, 11),
        scatterAlong(drawFarBroadleaf, "234,192 400,192", 26, 11),
        drawBoxes("0,190,400,10"),
      ),
      createLayer(["#FFF3E4", "#E6C2BE"], arch),
      createLayer(
        "#8F93BE",
        drawPath(
          "126,194 C142,104 168,50 200,50 C236,50 264,100 282,194 276,194 C258,106 232,52 200,52 C170,52 146,108 131,194",
        ),
      ),
      createLayer(["#B57F9A", "#27305F", 236], drawPlane(199)),
      createDetail("#FFE8CC99", drawGlitter(124, 200, 228), drawGlitter(276, 200, 216)),
      createLayer("#FFF0D6", drawBoxes("200,214,50,5 204,207,40,6 212,202,16,4")),
      createLayer(
        "#3A2340",
        drawPath("194,219 262,219 258,224 200,224"),
        drawBoxes("208,194,2,13 231,194,2,13"),
        repeatShape(drawBoxes("207,209,3,2.5 205,215.5,3,2.5"), 6, 6),
        drawEllipses("256,216,6"),
      ),
    ],
    foreground: placeMotifs(drawBroadleaf, "14,238,66 388,236,56"),
  };
}
