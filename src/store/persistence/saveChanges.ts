import type { AppThunk } from "../storeTypes";

/** Writes unsaved changes now, including those of an earlier failed write. */
export function saveChanges(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { saveState }) => saveState();
}
