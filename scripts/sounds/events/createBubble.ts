import { easeInOut } from "../dsp/curves";
import { renderCurve, type Signal } from "../dsp/signal";

/** After this many time constants the bubble is 52 dB down. */
const TIME_CONSTANT_COUNT = 6;

/**
 * An air bubble in water: a damped sine whose pitch rises as the bubble nears the surface.
 * `pitchRise` is the relative rise per time constant, from 0 (deep) to about 0.15.
 */
export function createBubble(frequencyHz: number, pitchRise: number): Signal {
  const dampingPerSec = 0.043 * frequencyHz + 0.0014 * frequencyHz ** 1.5;
  return renderCurve(TIME_CONSTANT_COUNT / dampingPerSec, timeSec => {
    const decay = dampingPerSec * timeSec;
    const cycleCount = frequencyHz * timeSec * (1 + (pitchRise * decay) / 2);
    return easeInOut(cycleCount) * Math.exp(-decay) * Math.sin(2 * Math.PI * cycleCount);
  });
}
