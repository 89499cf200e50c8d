import {
  MAX_BACKUP_BYTES,
  serializeBackup,
  type BackupFailure,
} from "../../domain/backup/backupFormat";
import { mergeHistory } from "../../domain/backup/mergeHistory";
import { parseBackup } from "../../domain/backup/parseBackup";
import { serializeHistoryCsv } from "../../domain/backup/serializeHistoryCsv";
import { compareHistories, type HistoryDifference } from "../../domain/journey/compareHistories";
import { getTodayDate } from "../../services/clock/getTodayDate";
import type { History } from "../../types/history";
import { selectHistory } from "../history/historySelectors";
import { historyImported } from "../history/historySlice";
import { saveChanges } from "../persistence/saveChanges";
import type { AppThunk } from "../storeTypes";

export type ExportFormat = "json" | "csv";

export interface ImportPreview {
  exportedAt: string;
  history: History;
  addition: HistoryDifference;
}

type PreviewResult =
  | { status: "cancelled" }
  | { status: "refused"; failure: BackupFailure }
  | { status: "nothingNew" }
  | { status: "ready"; preview: ImportPreview };

/** Offers the history in the share sheet. */
export function exportHistory(
  format: ExportFormat,
): AppThunk<Promise<"shared" | "cancelled" | "failed">> {
  return (_dispatch, getState, { clock, files }) => {
    const history = selectHistory(getState());
    const contents =
      format === "json" ? serializeBackup(history, clock.getNowMs()) : serializeHistoryCsv(history);
    const fileName = `focus-timer-trails-${getTodayDate(clock)}.${format}`;
    return files.shareTextFile(fileName, contents).catch(() => "failed");
  };
}

/** Lets the user pick a backup, and returns what importing it would add. Changes no state. */
export function previewImport(): AppThunk<Promise<PreviewResult>> {
  return async (_dispatch, getState, { clock, files }) => {
    let text: string;
    try {
      const file = await files.pickFile();
      if (!file) return { status: "cancelled" };
      if (file.sizeBytes > MAX_BACKUP_BYTES) {
        return { status: "refused", failure: { reason: "tooLarge" } };
      }
      text = await file.readText();
    } catch {
      return { status: "refused", failure: { reason: "unreadable" } };
    }

    const result = parseBackup(text);
    if ("failure" in result) return { status: "refused", failure: result.failure };
    const history = selectHistory(getState());
    const mergedHistory = mergeHistory(history, result.backup.history);
    if (mergedHistory === history) return { status: "nothingNew" };
    const addition = compareHistories(history, mergedHistory, getTodayDate(clock));
    return { status: "ready", preview: { ...result.backup, addition } };
  };
}

/** Merges `importedHistory` into the history, and resolves true once the result is saved. */
export function importHistory(importedHistory: History): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const { attempts, sessions } = mergeHistory(selectHistory(getState()), importedHistory);
    dispatch(historyImported({ attempts, sessions }));
    return dispatch(saveChanges());
  };
}
