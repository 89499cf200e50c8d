import { getScheduledEndMs } from "../../domain/session/timer";
import { formatCount } from "../../helpers/formatQuantity";
import type { AppServices } from "../../services/AppServices";
import type { NotificationId, ScheduledNotification } from "../../services/notifier/Notifier";
import type { Unsubscribe } from "../../types/unsubscribe";
import type { AppStore, RootState } from "../storeTypes";
import { syncService } from "./syncService";

const NOTIFICATION_IDS: NotificationId[] = ["session-end", "pause-reminder", "break-end"];
const PAUSE_REMINDER_DELAY_MS = 10 * 60_000;

/** Returns the one notification that belongs to the current state, if any. */
function selectNotification(state: RootState): ScheduledNotification | null {
  const { session, attempt, breakEndsAt } = state.activeSession;
  if (!session || !attempt || session.state === "abandoned") return null;
  if (state.device.notificationPermission !== "granted") return null;
  if (breakEndsAt !== null) {
    return {
      id: "break-end",
      title: "Your break is over",
      body: "The trail is ready when you are.",
      fireAtMs: Date.parse(breakEndsAt),
    };
  }
  if (session.pausedAt !== null) {
    return {
      id: "pause-reminder",
      title: "Your hike is paused",
      body: `${attempt.trail.name} is waiting when you are ready.`,
      fireAtMs: Date.parse(session.pausedAt) + PAUSE_REMINDER_DELAY_MS,
    };
  }
  // A completed session keeps this one: completion can come just before iOS delivers it.
  return {
    id: "session-end",
    title: "Hike complete",
    body: `You focused for ${formatCount(session.plannedMin, "minute")} on ${attempt.trail.name}.`,
    fireAtMs: getScheduledEndMs(session),
  };
}

export function startNotificationListener(store: AppStore, { notifier }: AppServices): Unsubscribe {
  return syncService(store, "notifier", selectNotification, async notification => {
    const obsoleteIds = NOTIFICATION_IDS.filter(id => id !== notification?.id);
    await Promise.all(obsoleteIds.map(id => notifier.cancel(id)));
    if (notification) await notifier.schedule(notification);
  });
}
