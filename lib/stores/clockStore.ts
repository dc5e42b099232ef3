import { create } from 'zustand';
import { MINUTE_MS } from '@/constants/intervals';

export const useClockStore = create<{ nowMs: number }>(() => ({ nowMs: Date.now() }));

/** Updates the store now and at the start of each minute. Returns the function that stops it. */
export function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const updateClock = (): void => {
    const nowMs = Date.now();
    useClockStore.setState({ nowMs });
    timer = setTimeout(updateClock, MINUTE_MS - (nowMs % MINUTE_MS));
  };
  updateClock();
  return () => clearTimeout(timer);
}
