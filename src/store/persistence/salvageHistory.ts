import { repairHistory } from "../../domain/backup/repairHistory";
import { trailAttemptSchema, type History } from "../../types/history";
import { sessionSchema } from "../../types/session";

const STRING = String.raw`"[^"\\]*(?:\\.[^"\\]*)*"`;
const PRIMITIVE = String.raw`(?:${STRING}|[\w.+-]+)`;
const FLAT_OBJECT = String.raw`\{(?:"\w+":${PRIMITIVE},?)+\}`;
/** A session or an attempt as JSON.stringify writes it: at most one nested object, and no array. */
const RECORD_PATTERN = new RegExp(
  String.raw`\{(?:"\w+":(?:${PRIMITIVE}|${FLAT_OBJECT}),?)+\}`,
  "g",
);

/** Returns each valid record in the stored `text` of history, which need not be valid JSON. */
export function salvageHistory(text: string): History {
  const records = (text.match(RECORD_PATTERN) ?? []).map(parseRecord);
  return repairHistory({
    attempts: records.flatMap(record => trailAttemptSchema.safeParse(record).data ?? []),
    sessions: records.flatMap(record => sessionSchema.safeParse(record).data ?? []),
  });
}

function parseRecord(recordText: string): unknown {
  try {
    return JSON.parse(recordText);
  } catch {
    return null;
  }
}
