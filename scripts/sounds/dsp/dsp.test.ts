import { createRandom } from "../../random";
import { convolveLoop } from "./convolveLoop";
import { createDrift } from "./curves";
import { applySpectrum } from "./filters";
import { measureLoudnessLufs } from "./loudness";
import { addEvent } from "./mix";
import { computeMeanSquare, createStereo, renderCurve, convertDbToGain } from "./signal";

const createSine = (frequencyHz, amplitude = 1) =>
  renderCurve(1, timeSec => amplitude * Math.sin(2 * Math.PI * frequencyHz * timeSec));

it("wraps the tail of a convolution around to the start of the loop", () => {
  const output = convolveLoop(Float32Array.of(0, 0, 0, 1), Float32Array.of(1, 0.5, 0.25));

  expect([...output]).toEqual([0.5, 0.25, 0, 1].map(sample => expect.closeTo(sample)));
});

it("wraps an event around to the start of the loop", () => {
  const loop = createStereo(() => new Float32Array(3));

  addEvent(loop, 2 / 24_000, { signal: Float32Array.of(1, 2), gain: 1, pan: -1 });

  expect([...loop[0]]).toEqual([2, 0, 1]);
});

it("ends a drift at the value at which it starts", () => {
  const drift = createDrift(createRandom(1), 40, 0.3);

  expect(drift(40)).toBeCloseTo(drift(0), 6);
});

it("interpolates a spectrum on a logarithmic frequency axis", () => {
  const sine = createSine(1000);

  const filtered = applySpectrum(sine, { 500: 0, 2000: -20 });

  expect(computeMeanSquare(filtered) / computeMeanSquare(sine)).toBeCloseTo(0.1, 3);
});

it("measures a stereo 1 kHz sine at -23 dBFS as -23 LUFS", () => {
  const signal = createStereo(() => createSine(1000, convertDbToGain(-23)));

  expect(measureLoudnessLufs(signal)).toBeCloseTo(-23, 1);
});
