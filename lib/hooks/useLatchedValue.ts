import { useState } from 'react';

/** Returns `value` while `isTracking`, and otherwise the last value that it tracked, if any. */
export function useLatchedValue(
  value: string | undefined,
  isTracking: boolean,
): string | undefined {
  const [latchedValue, setLatchedValue] = useState(isTracking ? value : undefined);
  if (isTracking && value !== latchedValue) setLatchedValue(value);
  return latchedValue;
}
