import { useShallow } from 'zustand/react/shallow';
import { useClockStore } from '@/lib/stores/clockStore';

/** Derives a value from the current time. A tick renders only when that value changes shallowly. */
export function useClock<Value>(selectValue: (nowMs: number) => Value): Value {
  return useClockStore(useShallow(({ nowMs }) => selectValue(nowMs)));
}

/** Returns the current time, and renders on every tick. */
export function useNowMs(): number {
  return useClockStore(({ nowMs }) => nowMs);
}
