import type { History, TrailAttempt } from "../../types/history";
import type { Session } from "../../types/session";
import { getIntentionLength, MAX_INTENTION_LENGTH } from "../session/setupRules";
import { getPlannedSec, isInProgress } from "../session/timer";

// The returned clauses are shown to the user. Records are numbered from 1, in file order.

/** Far above real values, and low enough that sums and increments remain safe integers. */
const MAX_LENGTH_MILES = 10_000;
const MAX_PASS_NUMBER = 1_000_000;
const NON_POLYLINE_CHARACTER_PATTERN = /[^?-~]/;

function formatRecordName(listName: PropertyKey | undefined, index: number): string {
  return `${listName === "sessions" ? "hike" : "trail"} ${index + 1}`;
}

/** Describes the `path` of a schema issue, such as ["sessions", 2, "plannedMin"]. */
export function describeInvalidField(path: PropertyKey[]): string {
  const [listName, index, ...fieldPath] = path;
  if (typeof index !== "number") return `“${path.join(".")}” is missing or invalid`;
  const recordName = formatRecordName(listName, index);
  if (fieldPath.length === 0) return `${recordName} is invalid`;
  return `“${fieldPath.join(".")}” of ${recordName} is missing or invalid`;
}

/** Describes the first record that the app cannot have written, or returns null. */
export function findHistoryDamage({ attempts, sessions }: History): string | null {
  const attemptsById = new Map<string, TrailAttempt>();
  for (const [index, attempt] of attempts.entries()) {
    const damage = attemptsById.has(attempt.id) ? "is listed twice" : findAttemptDamage(attempt);
    if (damage !== null) return `${formatRecordName("attempts", index)} ${damage}`;
    attemptsById.set(attempt.id, attempt);
  }

  const sessionIds = new Set<string>();
  for (const [index, session] of sessions.entries()) {
    const damage = sessionIds.has(session.id)
      ? "is listed twice"
      : findSessionDamage(session, attemptsById.get(session.attemptId));
    if (damage !== null) return `${formatRecordName("sessions", index)} ${damage}`;
    sessionIds.add(session.id);
  }
  return null;
}

function findAttemptDamage({ trail, passNumber }: TrailAttempt): string | null {
  if (trail.lengthMiles > MAX_LENGTH_MILES) return "has an impossible length";
  if (passNumber > MAX_PASS_NUMBER) return "has an impossible number of restarts";
  if (NON_POLYLINE_CHARACTER_PATTERN.test(trail.encodedRoute)) return "has an unreadable route";
  return null;
}

function findSessionDamage(session: Session, attempt: TrailAttempt | undefined): string | null {
  const { state, focusedSec, creditedDistanceSec, intention } = session;
  if (attempt?.trail.id !== session.trailId) return "is on a trail that the file doesn’t list";
  if (isInProgress(session) || session.endedAt === null) return "has not ended";
  if (focusedSec > getPlannedSec(session)) return "has more minutes than were planned";
  if (creditedDistanceSec > focusedSec) return "has more miles than its minutes can earn";
  if (state === "abandoned" && creditedDistanceSec > 0) return "ended early but has miles";
  // Counting graphemes is slow, and their count never exceeds `length`.
  const isIntentionTooLong =
    intention.length > MAX_INTENTION_LENGTH && getIntentionLength(intention) > MAX_INTENTION_LENGTH;
  return isIntentionTooLong ? `has an intention of over ${MAX_INTENTION_LENGTH} characters` : null;
}
