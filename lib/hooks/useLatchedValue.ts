import { useState } from 'react';

/** Returns `value` while `isTracking`, and otherwise the last value that it tracked, if any. */
export function useLatchedValue<Value>(value: Value, isTracking: boolean): Value | undefined {
  const [latchedValue, setLatchedValue] = useState(isTracking ? value : undefined);
  if (isTracking && value !== latchedValue) setLatchedValue(value);
  return latchedValue;
}
