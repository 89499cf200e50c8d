import { selectShieldAvailability } from "../device/deviceSelectors";
import { shieldStatusChanged } from "../device/deviceSlice";
import { shieldOnChanged } from "../lastSetup/lastSetupSlice";
import type { AppThunk, RootState } from "../storeTypes";

export type ShieldSetupResult = "approved" | "denied" | "authorizationFailed" | "pickerFailed";

function selectIsApproved(state: RootState): boolean {
  return state.device.shieldStatus.authorization === "approved";
}

function selectHasSelection(state: RootState): boolean {
  const availability = selectShieldAvailability(state);
  return availability === "ready" || availability === "tooMany";
}

/** Requests authorization if needed, then opens the picker. A first selection sets `shieldOn`. */
export function chooseShieldedApps(): AppThunk<Promise<ShieldSetupResult>> {
  return async (dispatch, getState, { shield }) => {
    const hadSelection = selectHasSelection(getState());
    try {
      if (!selectIsApproved(getState())) {
        dispatch(shieldStatusChanged(await shield.requestAuthorization()));
        if (!selectIsApproved(getState())) return "denied";
      }
      dispatch(shieldStatusChanged(await shield.presentPicker()));
    } catch {
      return selectIsApproved(getState()) ? "pickerFailed" : "authorizationFailed";
    }
    if (!hadSelection && selectHasSelection(getState())) dispatch(shieldOnChanged(true));
    return "approved";
  };
}

/** Sets `shieldOn`, and asks for what is missing. Without authorization it is cleared again. */
export function turnShieldOn(): AppThunk<Promise<ShieldSetupResult>> {
  return async (dispatch, getState) => {
    dispatch(shieldOnChanged(true));
    if (selectHasSelection(getState())) return "approved";
    const result = await dispatch(chooseShieldedApps());
    if (!selectIsApproved(getState())) dispatch(shieldOnChanged(false));
    return result;
  };
}
