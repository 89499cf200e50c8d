import type { Scene, Shape } from "../../../types/scene";
import {
  clipLeft,
  clipRight,
  createDetail,
  createLayer,
  createLobes,
  drawCloud,
  drawConifer,
  drawFarBroadleaf,
  drawFarConifer,
  drawForest,
  drawPath,
  drawRidge,
  drawStrokes,
  placeMotifs,
} from "../kit";

function drawElk(): Shape {
  return [
    ...drawPath(
      "-36,-52 Q-40,-42 -35,-32 -38,-18 -36,0 -33,0 -33,-17 -27,-28 -26,-16 -23,0 -20,0 -22,-18 -19,-31 4,-30 6,0 9,0 11,-28 15,0 18,0 18,-33 Q28,-44 30,-58 42,-59 43,-63 31,-70 24,-71 18,-75 20,-68 Q14,-58 4,-57 -14,-54 Q-30,-57 -36,-52",
    ),
    ...drawStrokes(
      "27,-70 Q18,-88 -6,-96 M25,-74 36,-80 M20,-81 28,-92 M12,-88 16,-102 M3,-93 2,-105",
      2.6,
      1.2,
    ),
  ];
}

/** The Diamond of Longs Peak above golden aspens and a bull elk. */
export function createRockyMountainScene(): Scene {
  const massif = drawRidge(
    "0,150 50,124 92,98 112,88 136,104 156,92 166,74 172,84 178,68 184,76 192,58 224,55 240,66 256,92 290,116 322,104 360,128 400,136",
    0.9,
  );
  const litFaces = [
    ...clipLeft(
      clipRight(massif, "194,56 190,84 180,106 198,128 190,150 200,190", 1.2),
      "290,116 280,140 296,190",
      1.2,
    ),
    ...drawPath(
      "92,98 112,88 136,104 146,128 140,180 112,180 122,136 108,116 M322,104 360,128 400,136 400,180 330,180 336,146 320,128",
      0.9,
    ),
  ];
  const aspenTrunks = "62,214,46 84,216,60 108,214,40 330,214,48 352,216,62";
  return {
    sky: ["#0F2550", "#2F5FA0", "#93B8DC", "#E9EBE0"],
    clouds: createLayer("#FFFFFFA6", placeMotifs(drawCloud, "70,68,80 320,78,-92")),
    layers: [
      createLayer(["#525C88", "#8E9DBE", 180], massif),
      createLayer(["#FBC9A0", "#A49BB4", 168], litFaces),
      createLayer(
        ["#7A6890", "#8E96B8", 176],
        drawPath(
          "224,55 240,66 256,92 290,116 280,140 296,190 236,190 240,150 222,126 232,100 222,80",
          0.9,
        ),
      ),
      createDetail(
        "#A5686E80",
        drawStrokes(
          "199,62 196,84 197,108 M208,60 207,88 210,116 M216,60 217,86 222,106",
          2.6,
          0.3,
        ),
      ),
      createLayer(
        "#F7F8FF",
        drawPath(
          "184,108 204,124 226,114 208,132 212,154 198,130 M170,88 172,108 158,132 146,146 162,110 M100,100 100,114 80,138 90,114 M244,78 252,104 272,130 250,114 M298,116 312,112 302,138 M56,126 68,118 54,144 M124,102 136,120 134,138 128,120",
          1.6,
        ),
      ),
      createLayer(
        "#3A6276",
        drawForest(drawFarConifer, "0,158 Q110,164 200,176 Q300,158 400,156", 100, 11),
      ),
      createLayer(
        "#C9963A",
        drawForest(drawFarBroadleaf, "0,174 Q80,170 170,192", 44, 6),
        drawForest(drawFarBroadleaf, "230,192 Q320,168 400,172", 44, 6),
      ),
      createLayer(
        "#1F4650",
        drawForest(drawFarConifer, "0,188 Q110,198 200,190 Q300,188 400,186", 70, 13),
      ),
      createLayer(["#E0B964", "#80652F", 240], drawRidge("0,204 Q220,182 400,204", 0)),
      createLayer(
        "#F5EFE0",
        placeMotifs(() => drawStrokes("0,0 1,-60", 4, 2.5), aspenTrunks),
      ),
      createLayer(
        "#F9C233",
        placeMotifs(
          random => [createLobes(random, [0, -58], 24, 24), createLobes(random, [1, -80], 16, 22)],
          aspenTrunks,
        ),
      ),
      createDetail(
        "#E3A025",
        placeMotifs(random => [createLobes(random, [-7, -50], 17, 15)], aspenTrunks),
      ),
      createLayer("#33211E", placeMotifs(drawElk, "258,234,-46")),
    ],
    foreground: placeMotifs(drawConifer, "12,238,104 392,236,84"),
    focusX: 206,
  };
}
