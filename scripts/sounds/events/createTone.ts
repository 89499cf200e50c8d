import { createGate, easeInOut, interpolateBreakpoints, type Breakpoint } from "../dsp/curves";
import { renderCurve, SAMPLE_RATE_HZ, type Signal } from "../dsp/signal";

export interface Tone {
  durationSec: number;
  /** The pitch contour, as frequencies at equal intervals. */
  pitchesHz: number[];
  /** Modulates pitch and level: slow is a quaver, and above 60 Hz it is a buzz. */
  vibrato?: { rateHz: number; depth: number };
}

const SECOND_HARMONIC_GAIN = 0.06;
const MAX_RAMP_SEC = 0.05;

/** One note of a bird or one wing stroke of a cricket. */
export function createTone({ durationSec, pitchesHz, vibrato }: Tone): Signal {
  const contour = pitchesHz.map((pitchHz, index): Breakpoint => [index, pitchHz]);
  const gate = createGate(durationSec, Math.min(MAX_RAMP_SEC, 0.35 * durationSec));
  let phase = 0;
  return renderCurve(durationSec, timeSec => {
    const modulation = vibrato
      ? vibrato.depth * Math.sin(2 * Math.PI * vibrato.rateHz * timeSec)
      : 0;
    const position = (timeSec / durationSec) * (pitchesHz.length - 1);
    const pitchHz = interpolateBreakpoints(contour, position) * (1 + modulation);
    phase += (2 * Math.PI * pitchHz) / SAMPLE_RATE_HZ;
    // The harmonic fades out before it would alias.
    const harmonicGain =
      SECOND_HARMONIC_GAIN * easeInOut((SAMPLE_RATE_HZ / 2 - 2 * pitchHz) / 1000);
    const level = gate(timeSec) * (1 + 5 * modulation);
    return level * (Math.sin(phase) + harmonicGain * Math.sin(2 * phase));
  });
}
