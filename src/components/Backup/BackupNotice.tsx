import type { BackupFailure } from "../../domain/backup/backupFormat";
import { formatCount } from "../../helpers/formatQuantity";
import { useAppSelector } from "../../hooks/useAppStore";
import { Notice } from "../Common/Notice";
import { describeBackupFailure } from "./describeBackupFailure";

export type BackupOutcome =
  | { status: "cancelled" | "shared" | "failed" | "nothingNew" }
  | { status: "refused"; failure: BackupFailure }
  | { status: "imported"; sessionCount: number; isSaved: boolean };

export function BackupNotice({ outcome }: { outcome: BackupOutcome }) {
  const hasUnsavedChanges = useAppSelector(state => state.status.hasUnsavedChanges);
  switch (outcome.status) {
    case "cancelled":
      return null;
    case "shared":
      return <Notice icon="check-circle-outline" message="Your file was exported." />;
    case "failed":
      return <ErrorNotice message="The export didn’t work. Check your free space and try again." />;
    case "nothingNew":
      return (
        <Notice
          icon="check-circle-outline"
          message="Nothing new. Everything in this backup is already in your journey."
        />
      );
    case "refused":
      return <ErrorNotice message={describeBackupFailure(outcome.failure)} />;
    case "imported":
      // A later successful write also saves the import.
      return outcome.isSaved || !hasUnsavedChanges ? (
        <Notice
          icon="check-circle-outline"
          message={`Import complete: ${formatCount(outcome.sessionCount, "hike")} added.`}
        />
      ) : (
        <ErrorNotice message="The import isn’t saved yet. Keep the backup file until it is." />
      );
  }
}

function ErrorNotice({ message }: { message: string }) {
  return <Notice icon="alert-circle-outline" tone="error" message={message} />;
}
