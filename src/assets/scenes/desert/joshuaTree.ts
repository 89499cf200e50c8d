import type { Scene, Shape } from "../../../types/scene";
import {
  createDetail,
  createLayer,
  createRosette,
  drawBoxes,
  drawGrass,
  drawPath,
  drawPlane,
  drawRidge,
  drawStrokes,
  drawWisps,
  outlineLine,
  placeMotifs,
  scatterWithin,
} from "../kit";
import type { Random } from "../kit/random";

function drawJoshuaTree(random: Random): Shape {
  const branches = drawPath(
    "0,-36 Q-20,-42 -24,-58 -36,-66 M-22,-54 Q-16,-66 -18,-78 M0,-38 Q4,-58 -1,-72 0,-90 M1,-62 Q16,-66 18,-82 M0,-32 Q24,-36 28,-52 36,-64 M22,-41 Q36,-38 44,-44 M-12,-41 Q-28,-36 -38,-44",
  );
  return [
    ...drawStrokes("0,4 1,-16 0,-40", 9, 6.5),
    ...branches.map(branch => outlineLine(branch, 4.4, 5.2)),
    ...branches.flatMap(branch => branch.slice(-1)).map(tip => createRosette(random, tip, 10, 15)),
  ];
}

/** Joshua trees and piles of monzogranite boulders under a crescent moon. */
export function createJoshuaTreeScene(): Scene {
  const drawRoundedRock = () => drawPath("-56,4 Q-70,-50 -44,-84 Q-10,-110 30,-92 Q66,-66 56,4");
  const drawRockLight = () => drawPath("-56,-8 Q-68,-52 -44,-84 Q-10,-110 30,-92 Q-30,-80 -34,-10");
  const backRocks = "96,170,42 128,176,34 66,182,36 344,182,30";
  const frontRocks =
    "40,202,30 76,204,34 112,204,38 148,202,26 172,203,14 322,200,22 352,202,28 384,202,22";
  return {
    sky: ["#0D1438", "#2D3572", "#A9629A", "#FFAE78"],
    sun: { x: 116, y: 82, radius: 12, color: "#FFF3D8", isCrescent: true },
    hasStars: true,
    clouds: createLayer("#F79AA059", drawWisps("50,116,56,3 350,124,60,3.5")),
    layers: [
      createLayer(
        "#96608E",
        drawRidge("0,166 60,156 150,170 200,160 250,168 310,150 360,160 400,154"),
      ),
      createLayer(["#B8707C", "#3F2A52", 236], drawPlane(182)),
      createLayer("#7A4A6C", placeMotifs(drawRoundedRock, backRocks)),
      createLayer("#EBA088", placeMotifs(drawRockLight, backRocks)),
      createLayer("#5C3A60", placeMotifs(drawRoundedRock, frontRocks)),
      createLayer("#C98280", placeMotifs(drawRockLight, frontRocks)),
      createLayer("#4A3058", placeMotifs(drawJoshuaTree, "196,194,24 290,192,-20 216,188,-13")),
      createDetail("#33244A", scatterWithin(drawGrass, drawBoxes("0,208,400,24"), 30, 8)),
      createLayer(
        "#171632",
        placeMotifs(drawJoshuaTree, "250,230,168"),
        drawRidge("0,228 Q120,232 250,224 Q340,222 400,228", 0),
      ),
    ],
    foreground: [
      ...placeMotifs(drawJoshuaTree, "10,238,-72"),
      ...placeMotifs(random => [createRosette(random, [0, -20], 80, 17)], "376,234,30"),
    ],
    focusX: 212,
  };
}
