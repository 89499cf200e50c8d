import * as z from "zod/mini";
import { historySchema, type History } from "../../types/history";
import { instantSchema } from "../../types/session";

export const BACKUP_FORMAT = "focus-timer-trails-backup";
/** A change to `backupSchema` needs a new version: see docs/backup.md. */
export const BACKUP_VERSION = 1;
/** In decimal megabytes, as the Files app states sizes. */
export const MAX_BACKUP_MB = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

export const backupSchema = z.compile(z.extend(historySchema, { exportedAt: instantSchema }));

export interface Backup {
  exportedAt: string;
  history: History;
}

export type BackupFailure =
  | { reason: "tooLarge" | "unreadable" | "empty" | "truncated" | "foreign" | "newerVersion" }
  /** `detail` is a clause for the user: "hike 3 has not ended". */
  | { reason: "damaged"; detail: string };

export function serializeBackup({ attempts, sessions }: History, nowMs: number): string {
  const exportedAt = new Date(nowMs).toISOString();
  const backup = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, attempts, sessions };
  return `${JSON.stringify(backup, null, 2)}\n`;
}
