import type { AppServices } from "../../services/AppServices";
import type { Unsubscribe } from "../../types/unsubscribe";
import { startCatalogListener } from "../catalog/startCatalogListener";
import { startSoundListener } from "../sound/startSoundListener";
import type { AppStore } from "../storeTypes";
import { startAppearanceListener } from "./startAppearanceListener";
import { startDeadlineListener } from "./startDeadlineListener";
import { startDeviceListener } from "./startDeviceListener";
import { startKeepAwakeListener } from "./startKeepAwakeListener";
import { startLiveActivityListener } from "./startLiveActivityListener";
import { startNotificationListener } from "./startNotificationListener";
import { startShieldListener } from "./startShieldListener";

/** The device listener is first: it completes an overdue session before any service acts on it. */
const LISTENER_STARTERS = [
  startDeviceListener,
  startDeadlineListener,
  startShieldListener,
  startLiveActivityListener,
  startNotificationListener,
  startSoundListener,
  startKeepAwakeListener,
  startAppearanceListener,
  startCatalogListener,
];

export function startListeners(store: AppStore, services: AppServices): Unsubscribe {
  const unsubscribers: Unsubscribe[] = [];
  const stopListeners = () => unsubscribers.forEach(unsubscribe => unsubscribe());
  try {
    LISTENER_STARTERS.forEach(startListener => unsubscribers.push(startListener(store, services)));
  } catch (error) {
    // A listener that outlived a failed launch would overwrite the keys of the next store.
    stopListeners();
    throw error;
  }
  return stopListeners;
}
