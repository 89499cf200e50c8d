import { MAX_BACKUP_MB, type BackupFailure } from "../../domain/backup/backupFormat";

function describeReason(failure: BackupFailure): string {
  switch (failure.reason) {
    case "tooLarge":
      return `This file is over ${MAX_BACKUP_MB} MB, the limit for a backup.`;
    case "unreadable":
      return "This file couldn’t be read. Check that it is downloaded and saved as UTF-8 text.";
    case "empty":
      return "This file is empty. Export or copy the backup again.";
    case "truncated":
      return "This backup is cut off before its end. Export or copy it again.";
    case "foreign":
      return "This file isn’t a Focus Timer Trails backup. Choose the JSON file from “Export journey”.";
    case "newerVersion":
      return "This backup is from a newer version of the app. Update the app, then import it again.";
    case "damaged":
      return `This backup is damaged: ${failure.detail}.`;
  }
}

export function describeBackupFailure(failure: BackupFailure): string {
  return `${describeReason(failure)} Nothing was changed.`;
}
