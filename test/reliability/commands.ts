import fc from "fast-check";
import * as sessionThunks from "../../src/store/activeSession/sessionThunks";
import { startSession } from "../../src/store/activeSession/startSession";
import { exportHistory, importHistory, previewImport } from "../../src/store/backup/backupThunks";
import { sessionDeleted } from "../../src/store/history/historySlice";
import { resetProgress, restartTrail } from "../../src/store/history/historyThunks";
import {
  durationSelected,
  intentionChanged,
  trailSelected,
} from "../../src/store/lastSetup/lastSetupSlice";
import type { AppThunk } from "../../src/store/storeTypes";
import * as rules from "./model";
import { observeApp } from "./observations";
import type { TestDevice } from "./TestDevice";

/** Changes the model, after the app has settled. */
type ModelUpdate = (model: rules.Model) => void;

export interface Command {
  name: string;
  /** True if only the screens outside a session and its Recap offer the command. */
  needsNoSession?: boolean;
  /** True if a termination cannot undo the command, because only time has passed. */
  isDurable?: boolean;
  /** Runs the command on the app, and returns its effect on the model. */
  run(device: TestDevice, model: rules.Model): ModelUpdate | Promise<ModelUpdate>;
}

function createThunkCommand(name: string, thunk: AppThunk<unknown>, update: ModelUpdate): Command {
  return {
    name,
    run({ store }) {
      store.dispatch(thunk);
      return update;
    },
  };
}

const pause = createThunkCommand("pause", sessionThunks.pauseSession(), rules.pauseSession);
const resume = createThunkCommand("resume", sessionThunks.resumeSession(), rules.resumeSession);
const extend = createThunkCommand("extend", sessionThunks.extendSession(), rules.extendSession);
const abandon = createThunkCommand("abandon", sessionThunks.abandonSession(), rules.abandonSession);
const dismiss = createThunkCommand("dismiss", sessionThunks.dismissRecap(), rules.dismissRecap);
const reset = createThunkCommand("reset", resetProgress(), rules.resetProgress);

function createStartCommand(trailId: rules.TrailId, plannedMin: number): Command {
  const lengthMiles = rules.TRAIL_LENGTHS_SEC[trailId] / 1440;
  const park = { parkId: "yose", parkName: "Yosemite", parkFullName: "Yosemite National Park" };
  const trail = { id: trailId, name: trailId, lengthMiles, encodedRoute: "", ...park };
  return {
    name: `start ${plannedMin} min on ${trailId}`,
    run({ store }) {
      store.dispatch(intentionChanged("Write"));
      store.dispatch(trailSelected(trail));
      store.dispatch(durationSelected(plannedMin));
      // A double tap.
      void store.dispatch(startSession());
      void store.dispatch(startSession());
      return model => rules.startSession(model, trailId, plannedMin);
    },
  };
}

function advanceClock({ services }: TestDevice, durationSec: number): ModelUpdate {
  services.clock.advance(durationSec * 1000);
  return model => rules.moveClock(model, durationSec * 1000);
}

function createWaitCommand(durationSec: number): Command {
  const run = (device: TestDevice) => advanceClock(device, durationSec);
  return { name: `wait ${durationSec} s`, isDurable: true, run };
}

const complete: Command = {
  name: "complete",
  isDurable: true,
  run(device, { active }) {
    const remainingMs = active?.state === "running" ? rules.getRemainingMs(active) : 0;
    return advanceClock(device, Math.ceil(remainingMs / 1000));
  },
};

/** Moves the wall clock while no timer runs, then lets the deadline listener check it once. */
function createClockChangeCommand(
  deltaSec: number,
  timeZone: string,
  isSuspended: boolean,
): Command {
  return {
    name: `move the clock ${deltaSec} s to ${timeZone}${isSuspended ? " while suspended" : ""}`,
    isDurable: true,
    run(device) {
      const { clock, system } = device.services;
      if (isSuspended) system.changeActivity("background");
      clock.setNowMs(clock.getNowMs() + deltaSec * 1000);
      clock.timeZone = timeZone;
      if (isSuspended) system.changeActivity("active");
      clock.advance(1000);
      return model => rules.moveClock(model, (deltaSec + 1) * 1000);
    },
  };
}

function createRelaunchCommand(downtimeSec: number): Command {
  return {
    name: `terminate and relaunch after ${downtimeSec} s`,
    isDurable: true,
    async run(device) {
      await device.terminate();
      const update = advanceClock(device, downtimeSec);
      await device.launch();
      return update;
    },
  };
}

function createDeleteCommand(index: number): Command {
  return {
    name: `delete session ${index}`,
    needsNoSession: true,
    run({ store }) {
      const { sessions } = store.getState().history;
      const session = sessions[index % sessions.length];
      if (!session) return () => {};
      store.dispatch(sessionDeleted({ sessionId: session.id }));
      return model => rules.deleteSession(model, Date.parse(session.startedAt));
    },
  };
}

function createRestartCommand(trailId: rules.TrailId): Command {
  const update: ModelUpdate = model => rules.restartTrail(model, trailId);
  const command = createThunkCommand(`restart ${trailId}`, restartTrail(trailId), update);
  return { ...command, needsNoSession: true };
}

const exportBackup: Command = {
  name: "export",
  needsNoSession: true,
  isDurable: true,
  async run({ store, services: { files } }) {
    await store.dispatch(exportHistory("json"));
    files.setState({ fileToPick: files.state.sharedFile });
    const sessionOrder = store.getState().history.sessions.map(s => Date.parse(s.startedAt));
    return model => rules.exportBackup(model, sessionOrder);
  },
};

const importBackup: Command = {
  name: "import",
  needsNoSession: true,
  async run(device) {
    const result = await device.store.dispatch(previewImport());
    expect(result).not.toHaveProperty("failure");
    if (result.status === "ready")
      void device.store.dispatch(importHistory(result.preview.history));
    const { currentAttempts } = observeApp(device);
    return model => rules.importBackup(model, currentAttempts);
  },
};

/** Returns `command`, or the next step out of the session if that hides the command. */
export function getAvailableCommand(command: Command, { active }: rules.Model): Command {
  if (!command.needsNoSession || !active) return command;
  if (active.state === "paused") return resume;
  return active.state === "running" ? complete : dismiss;
}

const trailId = fc.constantFrom<rules.TrailId>("short", "medium", "long");
const plannedMin = fc.constantFrom(5, 6, 15, 25, 178);
const timeZone = fc.constantFrom("UTC", "Asia/Tokyo", "America/Los_Angeles");
const clockChange = fc.tuple(fc.integer({ min: -3600, max: 3600 }), timeZone, fc.boolean());

export const commandArbitrary: fc.Arbitrary<Command> = fc.oneof(
  { weight: 6, arbitrary: fc.tuple(trailId, plannedMin).map(args => createStartCommand(...args)) },
  { weight: 10, arbitrary: fc.constantFrom(pause, resume, extend, abandon, complete, dismiss) },
  { weight: 2, arbitrary: fc.nat(900).map(createWaitCommand) },
  { weight: 2, arbitrary: clockChange.map(args => createClockChangeCommand(...args)) },
  { weight: 2, arbitrary: fc.nat(3600).map(createRelaunchCommand) },
  { weight: 3, arbitrary: fc.nat(20).map(createDeleteCommand) },
  { weight: 2, arbitrary: trailId.map(createRestartCommand) },
  { weight: 6, arbitrary: fc.constantFrom(exportBackup, importBackup) },
  { weight: 2, arbitrary: fc.constant(reset) },
);
