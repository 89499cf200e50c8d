import { selectSessionInProgress } from "../activeSession/activeSessionSelectors";
import type { AppThunk } from "../storeTypes";
import { previewStopped, soundStateReset } from "./soundSlice";

/** Stops the preview. Outside a session "Play anyway" expires too, so it cannot surprise later. */
export function leaveSoundPicker(): AppThunk {
  return (dispatch, getState) => {
    dispatch(selectSessionInProgress(getState()) ? previewStopped() : soundStateReset());
  };
}
