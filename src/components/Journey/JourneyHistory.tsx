import { useCallback, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { listHistoryItems, type HistoryItem } from "../../domain/journey/historyItems";
import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { selectHistory, selectHistorySummary } from "../../store/history/historySelectors";
import { previewDeletion } from "../../store/journey/previewDeletion";
import { spacing } from "../../theme/tokens";
import type { Session } from "../../types/session";
import { AppText } from "../Common/AppText";
import { DayHeading } from "./DayHeading";
import { DeleteSessionSheet, type Deletion } from "./DeleteSessionSheet";
import { JourneyEmptyState } from "./JourneyEmptyState";
import { JourneyList } from "./JourneyList";
import { SessionRow } from "./SessionRow";

/** FlashList computes a layout for every item that it is given, so it gets one page at a time. */
const PAGE_SESSION_COUNT = 100;
/** In heights of the list. */
const NEXT_PAGE_THRESHOLD = 3;

export function JourneyHistory({ todayDate }: { todayDate: string }) {
  const dispatch = useAppDispatch();
  const { sessions } = useAppSelector(selectHistory);
  const { focusedSecByDate, progressByAttemptId } = useAppSelector(selectHistorySummary);
  const [sessionCount, setSessionCount] = useState(PAGE_SESSION_COUNT);
  const [swipedSessionId, setSwipedSessionId] = useState<string | null>(null);
  const [deletion, setDeletion] = useState<Deletion | null>(null);
  const items = useMemo(() => listHistoryItems(sessions, sessionCount), [sessions, sessionCount]);

  const requestDeletion = useCallback(
    (session: Session) => {
      setSwipedSessionId(null);
      setDeletion({ session, loss: dispatch(previewDeletion(session.id, todayDate)) });
    },
    [dispatch, todayDate],
  );

  function loadNextPage(): void {
    if (sessionCount < sessions.length) setSessionCount(sessionCount + PAGE_SESSION_COUNT);
  }

  function renderItem({ item }: { item: HistoryItem }) {
    if (item.type === "day") {
      const focusedSec = focusedSecByDate.get(item.date) ?? 0;
      return <DayHeading date={item.date} todayDate={todayDate} focusedSec={focusedSec} />;
    }
    return (
      <SessionRow
        session={item.session}
        trail={progressByAttemptId.get(item.session.attemptId)?.attempt.trail}
        isFirstOfDay={item.isFirstOfDay}
        isLastOfDay={item.isLastOfDay}
        isSwiped={item.session.id === swipedSessionId}
        onSwipe={setSwipedSessionId}
        onDelete={requestDeletion}
      />
    );
  }

  return (
    <>
      <JourneyList
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        onEndReached={loadNextPage}
        onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
        onScrollBeginDrag={() => setSwipedSessionId(null)}
        ListHeaderComponent={sessions.length > 0 ? SwipeHint : null}
        ListEmptyComponent={
          <JourneyEmptyState
            illustration="no-history"
            title="No hikes yet"
            message="Each hike is written down here, day by day."
          />
        }
      />
      <DeleteSessionSheet deletion={deletion} onClose={() => setDeletion(null)} />
    </>
  );
}

/** Hidden from VoiceOver, which offers each row's delete action instead. */
function SwipeHint() {
  return (
    <AppText aria-hidden variant="footnote" color="textSecondary" style={styles.hint}>
      Swipe left to delete a hike.
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.xs },
});
