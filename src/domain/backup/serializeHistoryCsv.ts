import { unparse } from "papaparse";
import type { History } from "../../types/history";
import { getLocalStartTime } from "../journey/localStartTime";
import { convertSecToMiles } from "../progress/distance";

const COLUMN_NAMES = [
  "Date",
  "Start time",
  "UTC offset (minutes)",
  "Intention",
  "Trail",
  "Park",
  "Outcome",
  "Planned minutes",
  "Focused minutes",
  "Miles",
  "Intention finished",
];
/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = "\uFEFF";
/** The default pattern of papaparse misses a value that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Returns one row per session, oldest first, in the local time of each session. */
export function serializeHistoryCsv({ attempts, sessions }: History): string {
  const trailsByAttemptId = new Map(attempts.map(({ id, trail }) => [id, trail]));
  const rows = sessions.map(session => {
    const trail = trailsByAttemptId.get(session.attemptId);
    return [
      session.localDate,
      getLocalStartTime(session),
      session.utcOffsetMin,
      session.intention,
      trail?.name,
      trail?.parkFullName,
      session.state === "completed" ? "Completed" : "Ended early",
      session.plannedMin,
      Number((session.focusedSec / 60).toFixed(2)),
      Number(convertSecToMiles(session.creditedDistanceSec).toFixed(4)),
      session.intentionDone ? "Yes" : "No",
    ];
  });
  return BYTE_ORDER_MARK + unparse([COLUMN_NAMES, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
