import type { Clock } from "../../src/services/clock/Clock";
import type {
  NotificationId,
  NotificationPermission,
  Notifier,
  ScheduledNotification,
} from "../../src/services/notifier/Notifier";
import { ObservableFake } from "./ObservableFake";

interface FakeNotifierState {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResult: "granted" | "denied";
  failsToSchedule: boolean;
  /** Pending and delivered notifications. */
  notifications: ScheduledNotification[];
}

export class FakeNotifier extends ObservableFake<FakeNotifierState> implements Notifier {
  constructor(private readonly clock: Clock) {
    super({
      permission: "notDetermined",
      promptResult: "granted",
      failsToSchedule: false,
      notifications: [],
    });
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.state.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.state.permission === "notDetermined") {
      this.setState({ permission: this.state.promptResult });
    }
    return this.state.permission;
  }

  async schedule(notification: ScheduledNotification): Promise<void> {
    if (this.state.failsToSchedule) throw new Error("FakeNotifier: failsToSchedule is true");
    if (notification.fireAtMs <= this.clock.getNowMs()) return;
    const otherNotifications = this.state.notifications.filter(({ id }) => id !== notification.id);
    this.setState({ notifications: [...otherNotifications, notification] });
  }

  async cancel(cancelledId: NotificationId): Promise<void> {
    this.setState({
      notifications: this.state.notifications.filter(({ id }) => id !== cancelledId),
    });
  }
}
