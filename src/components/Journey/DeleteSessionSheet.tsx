import type { HistoryDifference } from "../../domain/journey/compareHistories";
import { formatDate } from "../../helpers/formatDate";
import { useAppDispatch } from "../../hooks/useAppStore";
import { useLastDefined } from "../../hooks/useLastDefined";
import { sessionDeleted } from "../../store/history/historySlice";
import type { Session } from "../../types/session";
import { ChangeList } from "../Common/ChangeList";
import { ConfirmSheet } from "../Common/ConfirmSheet";
import { describeLoss } from "./describeLoss";

export interface Deletion {
  session: Session;
  loss: HistoryDifference;
}

interface Props {
  /** Null closes the sheet. */
  deletion: Deletion | null;
  onClose: () => void;
}

export function DeleteSessionSheet({ deletion, onClose }: Props) {
  const dispatch = useAppDispatch();
  const shownDeletion = useLastDefined(deletion);
  if (!shownDeletion) return null;
  const { session, loss } = shownDeletion;
  return (
    <ConfirmSheet
      isOpen={deletion !== null}
      title="Delete this hike?"
      message={`“${session.intention}” on ${formatDate(session.localDate)}. This can’t be undone.`}
      confirmLabel="Delete hike"
      cancelLabel="Keep it"
      isDestructive
      onClose={onClose}
      onConfirm={() => dispatch(sessionDeleted({ sessionId: session.id }))}>
      <ChangeList changes={describeLoss(loss)} />
    </ConfirmSheet>
  );
}
