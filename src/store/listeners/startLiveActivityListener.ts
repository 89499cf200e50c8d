import {
  getFocusedSec,
  getPercentDone,
  getPlannedSec,
  getScheduledEndMs,
} from "../../domain/session/timer";
import type { AppServices } from "../../services/AppServices";
import type { Unsubscribe } from "../../types/unsubscribe";
import { selectSessionInProgress } from "../activeSession/activeSessionSelectors";
import type { AppStore, RootState } from "../storeTypes";
import { syncService } from "./syncService";

/** `activity` is included so that the percentage is renewed on foreground and on resigning active. */
function selectLiveActivityInput(state: RootState) {
  return {
    session: selectSessionInProgress(state),
    trailName: state.activeSession.attempt?.trail.name,
    activity: state.device.activity,
  };
}

export function startLiveActivityListener(
  store: AppStore,
  { liveActivity, clock }: AppServices,
): Unsubscribe {
  return syncService(store, "liveActivity", selectLiveActivityInput, async input => {
    const { session, trailName, activity } = input;
    if (!session || trailName === undefined) return liveActivity.endAll();
    // ActivityKit refuses to start or update an activity from the background.
    if (activity === "background") return;

    const nowMs = clock.getNowMs();
    const focusedSec = getFocusedSec(session, nowMs);
    await liveActivity.show({
      sessionId: session.id,
      trailName,
      plannedSec: getPlannedSec(session),
      focusedSec,
      percentDone: getPercentDone(session, focusedSec),
      updatedAtMs: nowMs,
      endsAtMs: session.state === "running" ? getScheduledEndMs(session) : null,
    });
  });
}
