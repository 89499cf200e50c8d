import type { Shape } from "../../../types/scene";
import { drawEllipses, drawPath, drawStrokes } from "../kit";

export function drawSailboat(): Shape {
  return drawPath("-38,-11 42,-13 30,0 -32,0 M0,-100 0,-17 -34,-17 M5,-92 Q32,-56 38,-18 5,-18");
}

/** A canoe with two paddlers, whose size is its length. */
export function drawCanoe(): Shape {
  return [
    ...drawPath(
      "-50,-12 Q-42,-6 0,-6 Q42,-6 50,-12 Q50,0 40,0 -40,0 Q-50,0 -50,-12 M-31,-6 -29,-20 -22,-20 -21,-6 M17,-6 20,-19 27,-19 26,-6",
    ),
    ...drawEllipses("-25,-24,3.4 24,-23,3.4"),
    ...drawStrokes("-14,-22 -28,5 M35,-21 24,5 M-24,-18 -16,-17 M25,-17 33,-16", 1.8),
  ];
}
