import type { AppThunk } from "../storeTypes";
import { serviceFailed, serviceRecovered, type SessionServiceName } from "./statusSlice";

/** Runs `task` and records whether it failed, for the screens to show. It never rejects. */
export function runServiceTask(
  serviceName: SessionServiceName,
  task: () => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await task();
      if (getState().status.hasFailed[serviceName]) dispatch(serviceRecovered(serviceName));
    } catch {
      dispatch(serviceFailed(serviceName));
    }
  };
}
