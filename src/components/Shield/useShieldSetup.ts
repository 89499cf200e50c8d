import { useAppDispatch, useAppSelector } from "../../hooks/useAppStore";
import { useExclusiveTask } from "../../hooks/useExclusiveTask";
import { selectShieldAvailability } from "../../store/device/deviceSelectors";
import {
  chooseShieldedApps,
  turnShieldOn,
  type ShieldSetupResult,
} from "../../store/shield/shieldThunks";
import { describeShield } from "./describeShield";

const ERROR_MESSAGES: Partial<Record<ShieldSetupResult, string>> = {
  authorizationFailed:
    "Screen Time couldn’t be set up. Check that this iPhone is online, has a passcode and is signed in to iCloud, then try again.",
  pickerFailed: "The list of apps couldn’t be opened. Try again.",
};

/** The state, wording and actions of shielding, for Onboarding, Setup and Settings. */
export function useShieldSetup() {
  const dispatch = useAppDispatch();
  const availability = useAppSelector(selectShieldAvailability);
  const selection = useAppSelector(state => state.device.shieldStatus.selection);
  const { runTask, runningTaskName, outcome } = useExclusiveTask<"setup", ShieldSetupResult>();
  return {
    ...describeShield(availability, selection),
    availability,
    isBusy: runningTaskName !== null,
    wasRefused: outcome === "denied",
    errorMessage: outcome ? ERROR_MESSAGES[outcome] : undefined,
    chooseApps: () => runTask("setup", () => dispatch(chooseShieldedApps())),
    turnOn: () => runTask("setup", () => dispatch(turnShieldOn())),
  };
}
