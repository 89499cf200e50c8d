import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from "@notifee/react-native";
import type { NotificationPermission, Notifier, ScheduledNotification } from "./Notifier";

function parsePermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "notDetermined";
  return authorizationStatus === AuthorizationStatus.DENIED ? "denied" : "granted";
}

async function scheduleNotification({ id, title, body, fireAtMs }: ScheduledNotification) {
  if (fireAtMs <= Date.now()) return;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      ios: {
        sound: "default",
        // Is delivered during a Focus mode too.
        interruptionLevel: "timeSensitive",
        // In the foreground the screen shows the same event, so only the sound is presented.
        foregroundPresentationOptions: {
          sound: true,
          alert: false,
          badge: false,
          banner: false,
          list: false,
        },
      },
    },
    // notifee truncates to whole seconds, which would fire before the timer reaches zero.
    { type: TriggerType.TIMESTAMP, timestamp: Math.ceil(fireAtMs / 1000) * 1000 },
  );
}

export function createDeviceNotifier(): Notifier {
  // A tap only has to open the app, but notifee warns about each event that has no handler.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    getPermission: async () => parsePermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      parsePermission(await notifee.requestPermission({ alert: true, sound: true, badge: false })),
    schedule: scheduleNotification,
    cancel: id => notifee.cancelNotification(id),
  };
}
