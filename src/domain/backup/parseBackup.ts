import * as z from "zod/mini";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupSchema,
  MAX_BACKUP_BYTES,
  type Backup,
  type BackupFailure,
} from "./backupFormat";
import { describeInvalidField, findHistoryDamage } from "./historyDamage";

export type ParseResult = { backup: Backup } | { failure: BackupFailure };

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ version: z.int().check(z.gte(1)) });

/** The first characters of a backup, without whitespace. */
const BACKUP_PREFIX = `{"format":"${BACKUP_FORMAT}"`;
/** A backup ends by closing its `sessions` array and then itself. */
const BACKUP_SUFFIX_PATTERN = /\][\s,]*\}$/;

/** Reads the text of a backup file. It never throws, and accepts or refuses the file as a whole. */
export function parseBackup(text: string): ParseResult {
  if (text.length > MAX_BACKUP_BYTES) return { failure: { reason: "tooLarge" } };
  // `trim` also removes a byte order mark.
  const json = text.trim();
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    return { failure: classifyInvalidJson(json) };
  }
  return validateBackup(value);
}

function classifyInvalidJson(json: string): BackupFailure {
  if (json === "") return { reason: "empty" };
  if (!json.includes(`"${BACKUP_FORMAT}"`)) {
    return { reason: BACKUP_PREFIX.startsWith(json.replace(/\s/g, "")) ? "truncated" : "foreign" };
  }
  if (!BACKUP_SUFFIX_PATTERN.test(json)) return { reason: "truncated" };
  return { reason: "damaged", detail: "its text is no longer valid JSON" };
}

function validateBackup(value: unknown): ParseResult {
  if (!formatSchema.safeParse(value).success) return { failure: { reason: "foreign" } };
  const version = versionSchema.safeParse(value).data?.version;
  if (version === undefined) return createDamagedResult(describeInvalidField(["version"]));
  if (version > BACKUP_VERSION) return { failure: { reason: "newerVersion" } };

  const { data, error } = backupSchema.safeParse(value);
  if (!data) return createDamagedResult(describeInvalidField(error.issues[0]?.path ?? []));
  const { exportedAt, ...history } = data;
  const detail = findHistoryDamage(history);
  return detail === null ? { backup: { exportedAt, history } } : createDamagedResult(detail);
}

function createDamagedResult(detail: string): ParseResult {
  return { failure: { reason: "damaged", detail } };
}
