import type { AppServices } from "../../services/AppServices";
import type { AppActivity } from "../../services/system/System";
import type { Unsubscribe } from "../../types/unsubscribe";
import { reconcileSession } from "../activeSession/sessionThunks";
import {
  activityChanged,
  shieldStatusChanged,
  systemReduceMotionChanged,
} from "../device/deviceSlice";
import { refreshDeviceState } from "../device/deviceThunks";
import { cacheEntitlement, refreshEntitlement } from "../entitlement/entitlementThunks";
import { saveChanges } from "../persistence/saveChanges";
import type { AppStore } from "../storeTypes";

/** Brings what iOS and the App Store report into the store, at launch and on each change. */
export function startDeviceListener(
  { dispatch }: AppStore,
  { system, shield, billing }: AppServices,
): Unsubscribe {
  function handleActivity(activity: AppActivity): void {
    dispatch(reconcileSession());
    dispatch(activityChanged(activity));
    // Saves before a suspension, and repeats a failed write after the user has freed space.
    void dispatch(saveChanges());
    if (activity !== "active") return;
    void dispatch(refreshDeviceState());
    void dispatch(refreshEntitlement());
  }

  handleActivity(system.getActivity());
  const unsubscribers = [
    system.subscribeToActivity(handleActivity),
    system.subscribeToReduceMotion(isEnabled => dispatch(systemReduceMotionChanged(isEnabled))),
    shield.subscribe(status => dispatch(shieldStatusChanged(status))),
    billing.subscribe(entitlement => dispatch(cacheEntitlement(entitlement))),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
