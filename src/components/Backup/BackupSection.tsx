import { useState } from "react";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useExclusiveTask } from "../../hooks/useExclusiveTask";
import {
  exportHistory,
  importHistory,
  previewImport,
  type ExportFormat,
  type ImportPreview,
} from "../../store/backup/backupThunks";
import { selectHistory } from "../../store/history/historySelectors";
import { ListGroup } from "../Common/ListGroup";
import { ListRow } from "../Common/ListRow";
import { Section } from "../Common/Section";
import { BackupNotice, type BackupOutcome } from "./BackupNotice";
import { ImportSheet } from "./ImportSheet";

type TaskName = ExportFormat | "import";

const EMPTY_SUBTITLE = "Available after your first hike";

export function BackupSection() {
  const dispatch = useAppDispatch();
  const hasSessions = useAppSelector(state => selectHistory(state).sessions.length > 0);
  const { runTask, runningTaskName, outcome } = useExclusiveTask<TaskName, BackupOutcome>();
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  function startExport(format: ExportFormat): void {
    void runTask(format, async () => ({ status: await dispatch(exportHistory(format)) }));
  }

  function chooseBackup(): void {
    void runTask("import", async () => {
      const result = await dispatch(previewImport());
      if (result.status !== "ready") return result;
      setPreview(result.preview);
      return null;
    });
  }

  function confirmImport({ history, addition }: ImportPreview): void {
    void runTask("import", async () => {
      const isSaved = await dispatch(importHistory(history));
      return { status: "imported", sessionCount: addition.sessionCount, isSaved };
    });
  }

  const isBusy = runningTaskName !== null;
  return (
    <Section title="Backup">
      {outcome && <BackupNotice outcome={outcome} />}
      <ListGroup>
        <ListRow
          icon="export-variant"
          title="Export journey"
          subtitle={hasSessions ? "A JSON file that you can import later" : EMPTY_SUBTITLE}
          isLoading={runningTaskName === "json"}
          disabled={isBusy || !hasSessions}
          onPress={() => startExport("json")}
        />
        <ListRow
          icon="table-large"
          title="Export history"
          subtitle={hasSessions ? "A CSV file for Numbers or Excel" : EMPTY_SUBTITLE}
          isLoading={runningTaskName === "csv"}
          disabled={isBusy || !hasSessions}
          onPress={() => startExport("csv")}
        />
        <ListRow
          icon="tray-arrow-down"
          title="Import journey"
          subtitle="Add the hikes of a backup from Files"
          isLoading={runningTaskName === "import"}
          disabled={isBusy}
          onPress={chooseBackup}
        />
      </ListGroup>
      <ImportSheet preview={preview} onClose={() => setPreview(null)} onConfirm={confirmImport} />
    </Section>
  );
}
