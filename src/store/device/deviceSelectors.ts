import {
  getShieldAvailability,
  type ShieldAvailability,
} from "../../domain/shield/shieldAvailability";
import type { RootState } from "../storeTypes";

export function selectShieldAvailability(state: RootState): ShieldAvailability {
  return getShieldAvailability(state.device.shieldStatus, state.settings.shieldWasApproved);
}

export function selectIsMotionReduced({ settings, device }: RootState): boolean {
  if (settings.reduceMotion === "system") return device.isReduceMotionEnabled;
  return settings.reduceMotion === "on";
}

export function selectIsAppActive(state: RootState): boolean {
  return state.device.activity === "active";
}
