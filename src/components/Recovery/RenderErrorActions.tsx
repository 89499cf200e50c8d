import { useState } from "react";
import { isInProgress } from "../../domain/session/timer";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { selectActiveSession } from "../../store/activeSession/activeSessionSelectors";
import { abandonSession, dismissRecap } from "../../store/activeSession/sessionThunks";
import { exportHistory } from "../../store/backup/backupThunks";
import { Button } from "../Common/Button";
import { ButtonRow } from "../Common/ButtonRow";
import { ConfirmSheet } from "../Common/ConfirmSheet";
import { Notice } from "../Common/Notice";

/**
 * The ways out of an error that a retry repeats. Without them, a paused session would keep its
 * shield on, and history could not leave the app.
 */
export function RenderErrorActions({ onSessionClosed }: { onSessionClosed: () => void }) {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectActiveSession);
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const [hasExportFailed, setHasExportFailed] = useState(false);

  async function exportBackup(): Promise<void> {
    setHasExportFailed((await dispatch(exportHistory("json"))) === "failed");
  }

  async function closeSession(): Promise<void> {
    dispatch(abandonSession());
    await dispatch(dismissRecap());
    onSessionClosed();
  }

  return (
    <>
      {hasExportFailed && (
        <Notice
          icon="alert-circle-outline"
          tone="error"
          message="The backup wasn’t saved. Try again, or choose another place for it."
        />
      )}
      <ButtonRow>
        <Button variant="secondary" label="Save a backup" onPress={() => void exportBackup()} />
        {session &&
          (isInProgress(session) ? (
            <Button variant="secondary" label="End early" onPress={() => setIsConfirmOpen(true)} />
          ) : (
            <Button variant="secondary" label="Go to Home" onPress={() => void closeSession()} />
          ))}
      </ButtonRow>
      <ConfirmSheet
        isOpen={isConfirmOpen}
        title="End this hike early?"
        message="It will be in your history, but it won’t add any miles."
        confirmLabel="End hike"
        isDestructive
        onClose={() => setIsConfirmOpen(false)}
        onConfirm={() => void closeSession()}
      />
    </>
  );
}
