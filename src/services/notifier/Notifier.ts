export type NotificationPermission = "notDetermined" | "denied" | "granted";

export type NotificationId = "session-end" | "pause-reminder" | "break-end";

export interface ScheduledNotification {
  id: NotificationId;
  title: string;
  body: string;
  fireAtMs: number;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is `notDetermined`. */
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the pending notification with the same id. Ignores a `fireAtMs` in the past. */
  schedule(notification: ScheduledNotification): Promise<void>;
  /** Removes the notification, whether it is pending or delivered. */
  cancel(id: NotificationId): Promise<void>;
}
