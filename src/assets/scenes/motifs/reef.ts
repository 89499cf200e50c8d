import type { Shape } from "../../../types/scene";
import { drawPath, drawStrokes } from "../kit";

export function drawCoral(): Shape {
  return drawStrokes(
    "0,4 Q-2,-50 6,-100 M0,-16 Q-36,-30 -42,-80 M0,-24 Q38,-34 44,-78 M-28,-40 Q-52,-42 -62,-58 M0,-50 Q-20,-62 -20,-92 M2,-56 Q22,-66 26,-92 M30,-42 Q54,-40 64,-54",
    12,
    6,
  );
}

/** A fish, whose size is its length. */
export function drawReefFish(): Shape {
  return drawPath("50,0 Q10,-52 -30,-5 -52,-24 -52,24 -30,5 Q10,48 50,0");
}
