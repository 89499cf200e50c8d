import { NativeModules } from "react-native";

// The real library runs on a fake native module, so its argument validation is part of each test.
const native = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
  createTriggerNotification: jest.fn().mockResolvedValue(undefined),
  cancelNotification: jest.fn(),
};
NativeModules.NotifeeApiModule = native;
const notifier = jest.requireActual("./createDeviceNotifier").createDeviceNotifier();

const NOW_MS = 1_800_000_000_000;
const NOTIFICATION = {
  id: "session-end",
  title: "Hike complete",
  body: "You walked 1.04 miles.",
  fireAtMs: NOW_MS + 60_001,
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW_MS });
});

it.each([
  [-1, "notDetermined"],
  [0, "denied"],
  [1, "granted"],
  [2, "granted"],
])("maps authorizationStatus %i to %s", async (authorizationStatus, expected) => {
  native.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await notifier.getPermission()).toBe(expected);
});

it("returns the answer to the permission prompt", async () => {
  native.requestPermission.mockResolvedValue({ authorizationStatus: 0 });

  expect(await notifier.requestPermission()).toBe("denied");
});

it("schedules an audible, time-sensitive notification under its fixed id", async () => {
  await notifier.schedule(NOTIFICATION);

  expect(native.createTriggerNotification.mock.lastCall[0]).toMatchObject({
    id: "session-end",
    title: "Hike complete",
    body: "You walked 1.04 miles.",
    ios: { sound: "default", interruptionLevel: "timeSensitive" },
  });
});

it("rounds fireAtMs up to a whole second", async () => {
  await notifier.schedule(NOTIFICATION);

  expect(native.createTriggerNotification.mock.lastCall[1].timestamp).toBe(NOW_MS + 61_000);
});

it("ignores a fireAtMs that is not in the future", async () => {
  await notifier.schedule({ ...NOTIFICATION, fireAtMs: NOW_MS });

  expect(native.createTriggerNotification).not.toHaveBeenCalled();
});

it("cancels by id", async () => {
  await notifier.cancel("pause-reminder");

  expect(native.cancelNotification).toHaveBeenCalledWith("pause-reminder");
});
