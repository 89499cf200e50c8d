import type { Random } from "../../random";
import {
  addSample,
  computeMeanSquare,
  createSilence,
  getSample,
  mapChannels,
  convertSecToFrames,
  convertDbToGain,
  type Curve,
  type Signal,
  type Stereo,
} from "./signal";

export interface SoundEvent {
  signal: Signal;
  gain: number;
  /** -1 is left and 1 is right. */
  pan: number;
}

/** Pans by level only: a delay between the channels would cancel tones on a mono speaker. */
export function addEvent(target: Stereo, startSec: number, event: SoundEvent): void {
  const startIndex = convertSecToFrames(startSec);
  target.forEach((channel, channelIndex) => {
    const proximity = channelIndex === 0 ? -event.pan : event.pan;
    const gain = event.gain * Math.sqrt((1 + proximity) / 2);
    event.signal.forEach((sample, index) => addSample(channel, startIndex + index, gain * sample));
  });
}

/** Returns the times of a Poisson process whose rate follows `rateHz`. */
export function getEventTimes(random: Random, loopSec: number, rateHz: Curve): number[] {
  const stepSec = 0.001;
  const times: number[] = [];
  let remainingCount = random.getIntervalSec(1);
  for (let timeSec = 0; timeSec < loopSec; timeSec += stepSec) {
    remainingCount -= rateHz(timeSec) * stepSec;
    for (; remainingCount < 0; remainingCount += random.getIntervalSec(1)) {
      times.push(timeSec + random.getUniform(0, stepSec));
    }
  }
  return times;
}

/** Returns a loop of randomly timed events. */
export function scatterEvents(
  random: Random,
  loopSec: number,
  rateHz: Curve,
  createEvent: () => SoundEvent,
): Stereo {
  const output = createSilence(loopSec);
  for (const timeSec of getEventTimes(random, loopSec, rateHz)) {
    addEvent(output, timeSec, createEvent());
  }
  return output;
}

export type Layer = [signal: Stereo, levelDb: number];

/** Sums `layers`, each scaled to an RMS level of its `levelDb`. */
export function mixLayers(layers: Layer[]): Stereo {
  return layers
    .map(([signal, levelDb]) => {
      const meanSquare = (computeMeanSquare(signal[0]) + computeMeanSquare(signal[1])) / 2;
      const gain = convertDbToGain(levelDb) / Math.sqrt(meanSquare);
      return mapChannels(signal, channel => channel.map(sample => sample * gain));
    })
    .reduce((sum, layer) =>
      mapChannels(sum, (channel, channelIndex) =>
        channel.map((sample, index) => sample + getSample(layer[channelIndex], index)),
      ),
    );
}
