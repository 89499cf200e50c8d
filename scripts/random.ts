import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

export type Range = [min: number, max: number];

export interface Random {
  getUniform(min: number, max: number): number;
  /** Uniform on a logarithmic scale, which suits frequencies and durations. */
  getLogUniform(min: number, max: number): number;
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  /** The interval between the events of a Poisson process. */
  getIntervalSec(rateHz: number): number;
  /** A gain from 0 to 1. A higher `skew` makes loud events rarer. */
  getSkewedGain(skew: number): number;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const getUnit = () => uniformFloat64(generator);
  return {
    getUniform: (min, max) => min + (max - min) * getUnit(),
    getLogUniform: (min, max) => min * (max / min) ** getUnit(),
    getInteger: (min, max) => uniformInt(generator, min, max),
    getIntervalSec: rateHz => -Math.log(1 - getUnit()) / rateHz,
    getSkewedGain: skew => getUnit() ** skew,
  };
}
