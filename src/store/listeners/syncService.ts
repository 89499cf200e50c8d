import type { Unsubscribe } from "../../types/unsubscribe";
import { runServiceTask } from "../status/runServiceTask";
import type { SessionServiceName } from "../status/statusSlice";
import type { AppStore, RootState } from "../storeTypes";
import { observeSelector } from "./observeSelector";

/**
 * Calls `apply` with each new result of `selector`. The calls never overlap, so a slow one cannot
 * undo a later one, and a failure is recorded under `serviceName`.
 */
export function syncService<Value>(
  store: AppStore,
  serviceName: SessionServiceName,
  selector: (state: RootState) => Value,
  apply: (value: Value) => Promise<void>,
): Unsubscribe {
  let queue = Promise.resolve();
  return observeSelector(store, selector, value => {
    queue = queue.then(() => store.dispatch(runServiceTask(serviceName, () => apply(value))));
  });
}
