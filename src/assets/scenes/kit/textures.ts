import type { Shape } from "../../../types/scene";
import { parseTuples } from "./geometry";
import { createRandom, type Random } from "./random";
import { createEllipse, drawPath } from "./shapes";

export function drawBoulder(random: Random): Shape {
  return [
    [
      [-85, 10],
      [-random(65, 80), -45],
      [-random(20, 45), -random(80, 100)],
      [random(10, 40), -random(80, 100)],
      [random(60, 80), -random(35, 55)],
      [90, 10],
    ],
  ];
}

/** A vertical sliver that hangs from its position: a crack or a stain on a cliff. */
export function drawStreak(random: Random): Shape {
  const halfWidth = random(1.5, 4);
  return [
    [
      [0, 0],
      [halfWidth, random(15, 40)],
      [random(-3, 3), 100],
      [-halfWidth, random(15, 40)],
    ],
  ];
}

/** A horizontal sliver, whose size is its length: a ripple or a ledge. */
export function drawRipple(random: Random): Shape {
  return [createEllipse([0, 0], 50, random(1.4, 2.4), 6)];
}

/** A dot, whose size is its diameter: a flower or a pebble. */
export function drawDot(): Shape {
  return [createEllipse([0, 0], 50, 50, 7)];
}

/** A bird in flight, whose size is its wingspan. */
export function drawBird(): Shape {
  return drawPath("-50,-14 -24,-22 0,-2 22,-26 50,-22 24,-14 2,12 -24,-10");
}

/** A long, flat cloud, whose size is its length. */
export function drawCloud(): Shape {
  return drawPath(
    "-50,0 Q-42,-4 -30,-4 Q-25,-10 -15,-8 Q-7,-16 5,-10 Q14,-12 19,-6 Q36,-6 50,0 Q0,2.5 -50,0 M-14,6 Q24,2 62,6 Q24,8 -14,6",
  );
}

/** Draws a thin lens for each `x,y,halfLength,halfHeight` tuple: a band of fog or cirrus. */
export function drawWisps(wisps: string): Shape {
  return parseTuples(wisps).flatMap(([x, y, halfLength = 40, halfHeight = 3]) => {
    const [left, right] = [x - halfLength, x + halfLength];
    return drawPath(
      `${left},${y} Q${x},${y - halfHeight * 2.6} ${right},${y} Q${x},${y + halfHeight * 1.4} ${left},${y}`,
    );
  });
}

/** Draws the reflection of the sun on water: a column of ripples at `x` from `topY` to `bottomY`. */
export function drawGlitter(x: number, topY: number, bottomY: number): Shape {
  const random = createRandom(x);
  return Array.from({ length: Math.floor((bottomY - topY) / 4) }, (_, index) =>
    createEllipse(
      [x + random(-1, 1) * (2 + index), topY + 2 + index * 4],
      random(6, 14) + index * 1.2,
      random(0.5, 1),
      8,
    ),
  );
}
