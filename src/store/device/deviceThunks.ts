import { runServiceTask } from "../status/runServiceTask";
import type { AppThunk } from "../storeTypes";
import {
  notificationPermissionChanged,
  shieldStatusChanged,
  systemReduceMotionChanged,
} from "./deviceSlice";

/** Reads the settings that the user can change outside the app. A failed read keeps the last value. */
export function refreshDeviceState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifier, shield, system }) => {
    await Promise.allSettled([
      notifier.getPermission().then(value => dispatch(notificationPermissionChanged(value))),
      shield.getStatus().then(value => dispatch(shieldStatusChanged(value))),
      system.isReduceMotionEnabled().then(value => dispatch(systemReduceMotionChanged(value))),
    ]);
  };
}

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifier }) => {
    if (getState().device.notificationPermission !== "notDetermined") return;
    await dispatch(
      runServiceTask("notifier", async () => {
        dispatch(notificationPermissionChanged(await notifier.requestPermission()));
      }),
    );
  };
}
