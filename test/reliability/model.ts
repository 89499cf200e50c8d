// A model of the product rules that shares no code with the app. It accumulates focused time where
// the app derives it from timestamps. Records are identified by their start time, which is unique.

export const TRAIL_LENGTHS_SEC = { short: 432, medium: 1728, long: 7200 };
export type TrailId = keyof typeof TRAIL_LENGTHS_SEC;

const PAUSE_REMINDER_MS = 600_000;

interface ModelSession {
  startMs: number;
  attemptStartMs: number;
  trailId: TrailId;
  state: "running" | "paused" | "completed" | "abandoned";
  plannedSec: number;
  /** Negative if the clock was set back beyond the start. */
  focusedMs: number;
  creditedSec: number;
}

interface ModelHistory {
  attempts: { startMs: number; trailId: TrailId }[];
  sessions: ModelSession[];
  /** The `startMs` of each trail's current attempt. */
  currentAttempts: Partial<Record<TrailId, number>>;
}

export interface Model {
  nowMs: number;
  active: ModelSession | null;
  /** The time of the pause reminder, or null once the clock has reached it. */
  reminderMs: number | null;
  history: ModelHistory;
  backup: ModelHistory | null;
}

export function createModel(nowMs: number): Model {
  return { nowMs, active: null, reminderMs: null, history: createHistory(), backup: null };
}

function createHistory(): ModelHistory {
  return { attempts: [], sessions: [], currentAttempts: {} };
}

export function copyValue<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}

export function getSessionInProgress({ active }: Model): ModelSession | null {
  return active?.state === "running" || active?.state === "paused" ? active : null;
}

export function getFocusedSec({ focusedMs, plannedSec }: ModelSession): number {
  return Math.min(Math.max(Math.floor(focusedMs / 1000), 0), plannedSec);
}

export function getRemainingMs({ plannedSec, focusedMs }: ModelSession): number {
  return plannedSec * 1000 - focusedMs;
}

export function getAttemptDistanceSec({ history }: Model, attemptStartMs?: number): number {
  return history.sessions
    .filter(session => session.attemptStartMs === attemptStartMs)
    .reduce((sum, session) => sum + session.creditedSec, 0);
}

function getDistanceLeftSec(model: Model, { trailId, attemptStartMs }: ModelSession): number {
  return TRAIL_LENGTHS_SEC[trailId] - getAttemptDistanceSec(model, attemptStartMs);
}

function addAttempt({ history }: Model, trailId: TrailId, startMs: number): void {
  if (history.attempts.some(attempt => attempt.startMs === startMs)) return;
  history.attempts.push({ startMs, trailId });
  history.currentAttempts[trailId] = startMs;
}

function endSession(model: Model, session: ModelSession, state: "completed" | "abandoned"): void {
  session.state = state;
  if (state === "completed") {
    session.creditedSec = Math.min(session.plannedSec, getDistanceLeftSec(model, session));
  }
  addAttempt(model, session.trailId, session.attemptStartMs);
  model.history.sessions.push({ ...session });
}

export function moveClock(model: Model, deltaMs: number): void {
  model.nowMs += deltaMs;
  if (model.reminderMs !== null && model.nowMs >= model.reminderMs) model.reminderMs = null;
  if (model.active?.state !== "running") return;
  model.active.focusedMs += deltaMs;
  if (getRemainingMs(model.active) <= 0) endSession(model, model.active, "completed");
}

export function startSession(model: Model, trailId: TrailId, plannedMin: number): void {
  if (getSessionInProgress(model)) return;
  const currentStartMs = model.history.currentAttempts[trailId];
  const isFinished = getAttemptDistanceSec(model, currentStartMs) >= TRAIL_LENGTHS_SEC[trailId];
  model.active = {
    startMs: model.nowMs,
    attemptStartMs: currentStartMs === undefined || isFinished ? model.nowMs : currentStartMs,
    trailId,
    state: "running",
    plannedSec: plannedMin * 60,
    focusedMs: 0,
    creditedSec: 0,
  };
}

export function pauseSession(model: Model): void {
  if (model.active?.state !== "running") return;
  model.active.state = "paused";
  model.reminderMs = model.nowMs + PAUSE_REMINDER_MS;
}

export function resumeSession(model: Model): void {
  if (model.active?.state === "paused") model.active.state = "running";
}

export function extendSession(model: Model): void {
  const session = getSessionInProgress(model);
  if (session) session.plannedSec = Math.min(session.plannedSec + 5 * 60, 180 * 60);
}

export function abandonSession(model: Model): void {
  const session = getSessionInProgress(model);
  if (session) endSession(model, session, "abandoned");
}

export function dismissRecap(model: Model): void {
  if (!getSessionInProgress(model)) model.active = null;
}

export function deleteSession({ history }: Model, startMs: number): void {
  history.sessions = history.sessions.filter(session => session.startMs !== startMs);
}

export function restartTrail(model: Model, trailId: TrailId): void {
  const distanceSec = getAttemptDistanceSec(model, model.history.currentAttempts[trailId]);
  if (distanceSec > 0) addAttempt(model, trailId, model.nowMs);
}

export function resetProgress(model: Model): void {
  if (!model.active) model.history = createHistory();
}

/** `sessionOrder` is that of the file, which decides whose credit an import caps first. */
export function exportBackup(model: Model, sessionOrder: number[]): void {
  model.backup = copyValue(model.history);
  model.backup.sessions.sort(
    (left, right) => sessionOrder.indexOf(left.startMs) - sessionOrder.indexOf(right.startMs),
  );
}

/** Where history and the backup differ on a trail's current attempt, the app may choose either. */
export function importBackup(model: Model, chosenAttempts: ModelHistory["currentAttempts"]): void {
  const { history, backup } = model;
  if (!backup) return;
  for (const { startMs, trailId } of backup.attempts) {
    if (!history.attempts.some(attempt => attempt.startMs === startMs)) {
      history.attempts.push({ startMs, trailId });
    }
    const isCurrentInBackup = backup.currentAttempts[trailId] === startMs;
    const isChosen = !(trailId in history.currentAttempts) || chosenAttempts[trailId] === startMs;
    if (isCurrentInBackup && isChosen) history.currentAttempts[trailId] = startMs;
  }
  for (const session of backup.sessions) {
    if (history.sessions.some(({ startMs }) => startMs === session.startMs)) continue;
    const creditedSec = Math.min(session.creditedSec, getDistanceLeftSec(model, session));
    history.sessions.push({ ...session, creditedSec });
  }
}
