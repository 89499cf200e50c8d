import type { Point } from "../../../types/scene";

/** Returns a number from `min` (inclusive) to `max` (exclusive). */
export type Random = (min: number, max: number) => number;

/** Returns a value from 0 to 1. Integer arithmetic makes it identical on every JavaScript engine. */
export function hashPoint([x, y]: Point): number {
  let hash =
    Math.imul(Math.round(x * 16) + 1, 0x9e3779b1) + Math.imul(Math.round(y * 16), 0x27d4eb2f);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed: number): Random {
  let index = 0;
  return (min, max) => min + (max - min) * hashPoint([seed, index++]);
}
