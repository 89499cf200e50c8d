import { useState } from "react";
import { useAppDispatch } from "../../hooks/useAppStore";
import { saveChanges } from "../../store/persistence/saveChanges";
import { Notice } from "../Common/Notice";

export function UnsavedChangesNotice() {
  const dispatch = useAppDispatch();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);

  async function retrySave(): Promise<void> {
    setHasRetryFailed(!(await dispatch(saveChanges())));
  }

  return (
    <Notice
      icon="content-save-alert-outline"
      tone="error"
      message={
        hasRetryFailed
          ? "Still not saved. Free up some space on your iPhone, then come back."
          : "Your latest changes aren’t saved. Your iPhone may be out of space."
      }
      action={{ label: "Save again", onPress: () => void retrySave() }}
    />
  );
}
