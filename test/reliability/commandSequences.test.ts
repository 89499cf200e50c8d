import { isDeepStrictEqual } from "node:util";
import fc from "fast-check";
import { seedShield } from "../../dev/scenarios/seedUsers";
import { createTestServices, START_MS } from "../support/testServices";
import { commandArbitrary, getAvailableCommand } from "./commands";
import { copyValue, createModel, moveClock } from "./model";
import {
  expectAttemptsWithinLength,
  expectServicesToMatch,
  observeApp,
  observeModel,
} from "./observations";
import { TestDevice } from "./TestDevice";

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 200);
const SEQUENCE_SEED = Number(process.env.SEQUENCE_SEED ?? 1);
const MAX_STEP_COUNT = 100;
const TIMEOUT_MS = 60_000 + SEQUENCE_COUNT * 1000;

const stepArbitrary = fc.record({
  command: commandArbitrary,
  /** In one step of five, the app is terminated after it has committed only these writes. */
  writeIndexes: fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.array(fc.nat(2), { maxLength: 3 }) },
  ),
});

function formatSteps(steps) {
  return steps
    .map(({ command, writeIndexes }) =>
      writeIndexes ? `${command.name}, terminated after writes [${writeIndexes}]` : command.name,
    )
    .join("\n");
}

/** Runs one step on `device` and `model`, checks the invariants, and returns the next model. */
async function runStep(device, model, step) {
  // Commands move the clock by whole seconds, so this makes the time of each step unique.
  device.services.clock.advance(1);
  moveClock(model, 1);
  await device.commitAllWrites();

  const command = getAvailableCommand(step.command, model);
  const updateModel = await command.run(device, model);
  const acceptedModels = [copyValue(model)];
  updateModel(acceptedModels[0]);
  if (step.writeIndexes) {
    await device.commitWrites(step.writeIndexes);
    const hasLostWrites = (await device.countPendingWrites()) > 0;
    if (hasLostWrites && !command.isDurable) acceptedModels.push(model);
    await device.terminate();
    await device.launch();
  }
  await device.commitAllWrites();

  const observation = observeApp(device);
  const nextModel =
    acceptedModels.find(candidate => isDeepStrictEqual(observeModel(candidate), observation)) ??
    acceptedModels[0];
  expect(observation).toEqual(observeModel(nextModel));
  expectAttemptsWithinLength(device);
  expectServicesToMatch(device, nextModel);
  return nextModel;
}

async function runSteps(steps) {
  const device = new TestDevice(createTestServices({ seed: seedShield }));
  let model = createModel(START_MS);
  await device.launch();
  for (const step of steps) model = await runStep(device, model, step);
  await device.terminate();
}

it(
  `agrees with the model after each step of ${SEQUENCE_COUNT} random sequences`,
  async () => {
    jest.useFakeTimers();
    const sequence = fc
      .array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: "max" })
      .map(steps => ({ steps, toString: () => formatSteps(steps) }));

    await fc.assert(
      fc.asyncProperty(sequence, ({ steps }) => runSteps(steps)),
      { seed: SEQUENCE_SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true },
    );
  },
  TIMEOUT_MS,
);
