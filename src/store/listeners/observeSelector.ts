import { shallowEqual } from "react-redux";
import type { Unsubscribe } from "../../types/unsubscribe";
import type { AppStore, RootState } from "../storeTypes";

/** Calls `onChange` now, and again whenever the result of `selector` is not shallowly equal. */
export function observeSelector<Value>(
  store: AppStore,
  selector: (state: RootState) => Value,
  onChange: (value: Value) => void,
): Unsubscribe {
  let currentValue = selector(store.getState());
  const unsubscribe = store.subscribe(() => {
    const nextValue = selector(store.getState());
    if (shallowEqual(nextValue, currentValue)) return;
    currentValue = nextValue;
    onChange(nextValue);
  });
  onChange(currentValue);
  return unsubscribe;
}
