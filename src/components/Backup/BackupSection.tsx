import { useState } from "react";
import { ActivityIndicator } from "react-native";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import {
  exportHistory,
  importHistory,
  previewImport,
  type ExportFormat,
  type ImportPreview,
} from "../../store/backup/backupThunks";
import { selectHistory } from "../../store/history/historySelectors";
import { useTheme } from "../../theme/ThemeContext";
import { ListGroup } from "../Common/ListGroup";
import { ListRow } from "../Common/ListRow";
import { Section } from "../Common/Section";
import { BackupNotice, type BackupOutcome } from "./BackupNotice";
import { ImportSheet } from "./ImportSheet";

type Task = ExportFormat | "import";

const EMPTY_SUBTITLE = "Available after your first hike";

export function BackupSection() {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const hasSessions = useAppSelector(state => selectHistory(state).sessions.length > 0);
  const [runningTask, setRunningTask] = useState<Task | null>(null);
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  async function runTask(task: Task, run: () => Promise<BackupOutcome | null>): Promise<void> {
    setOutcome(null);
    setRunningTask(task);
    setOutcome(await run());
    setRunningTask(null);
  }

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

  const isBusy = runningTask !== null;
  const spinner = <ActivityIndicator aria-label="Working" color={colors.accentText} />;
  return (
    <Section title="Backup">
      {outcome && <BackupNotice outcome={outcome} />}
      <ListGroup>
        <ListRow
          icon="export-variant"
          title="Export journey"
          subtitle={hasSessions ? "A JSON file that you can import later" : EMPTY_SUBTITLE}
          trailing={runningTask === "json" ? spinner : undefined}
          disabled={isBusy || !hasSessions}
          onPress={() => startExport("json")}
        />
        <ListRow
          icon="table-large"
          title="Export history"
          subtitle={hasSessions ? "A CSV file for Numbers or Excel" : EMPTY_SUBTITLE}
          trailing={runningTask === "csv" ? spinner : undefined}
          disabled={isBusy || !hasSessions}
          onPress={() => startExport("csv")}
        />
        <ListRow
          icon="tray-arrow-down"
          title="Import journey"
          subtitle="Add the hikes of a backup from Files"
          trailing={runningTask === "import" ? spinner : undefined}
          disabled={isBusy}
          onPress={chooseBackup}
        />
      </ListGroup>
      <ImportSheet preview={preview} onClose={() => setPreview(null)} onConfirm={confirmImport} />
    </Section>
  );
}
