import { useState } from "react";

/** Keeps returning the last non-null `value`, so that a view stays filled while it animates out. */
export function useLastDefined<Value>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
