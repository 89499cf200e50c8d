import type { Random, Range } from "../../random";
import { createBandPass } from "../dsp/filters";
import { renderCurve, type Signal } from "../dsp/signal";

export interface Material {
  /** Time constant of the burst of noise that excites the material. */
  burstSec: Range;
  resonanceHz: Range;
  resonanceCount: number;
  /** Low for a dull leaf, high for ringing wood. */
  quality: number;
}

/** A drop that lands or a fiber that snaps: a burst of noise through the material's resonances. */
export function createImpact(random: Random, material: Material): Signal {
  const burstSec = random.getLogUniform(...material.burstSec);
  const resonances = Array.from({ length: material.resonanceCount }, () => ({
    filterSample: createBandPass(material.quality),
    centerHz: random.getLogUniform(...material.resonanceHz),
  }));
  const ringSec = material.quality / (Math.PI * material.resonanceHz[0]);
  return renderCurve(6 * (burstSec + ringSec), timeSec => {
    const burst = random.getUniform(-1, 1) * Math.exp(-timeSec / burstSec);
    return resonances.reduce(
      (sum, { filterSample, centerHz }) => sum + filterSample(burst, centerHz),
      0,
    );
  });
}
