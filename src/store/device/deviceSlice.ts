import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { NotificationPermission } from "../../services/notifier/Notifier";
import type { AppActivity } from "../../services/system/System";
import type { ShieldStatus } from "../../types/shield";

/** What iOS last reported. It is read again at each launch and foreground. */
interface DeviceState {
  activity: AppActivity;
  isReduceMotionEnabled: boolean;
  notificationPermission: NotificationPermission;
  shieldStatus: ShieldStatus;
}

const initialState: DeviceState = {
  activity: "active",
  isReduceMotionEnabled: false,
  notificationPermission: "notDetermined",
  shieldStatus: {
    authorization: "checking",
    selection: { applicationCount: 0, categoryCount: 0, webDomainCount: 0 },
  },
};

export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    activityChanged(state, { payload }: PayloadAction<AppActivity>) {
      state.activity = payload;
    },
    systemReduceMotionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isReduceMotionEnabled = payload;
    },
    notificationPermissionChanged(state, { payload }: PayloadAction<NotificationPermission>) {
      state.notificationPermission = payload;
    },
    shieldStatusChanged(state, { payload }: PayloadAction<ShieldStatus>) {
      state.shieldStatus = payload;
    },
  },
});

export const {
  activityChanged,
  systemReduceMotionChanged,
  notificationPermissionChanged,
  shieldStatusChanged,
} = deviceSlice.actions;
