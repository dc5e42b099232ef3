import { create } from 'zustand';
import type { Coordinates } from '@/lib/domain/models';
import type { LocationAccess } from '@/lib/services/services';
import { appendToLog } from '@/lib/storage/localLog';

interface LocationState {
  /** Undefined until the first check ends. */
  access?: LocationAccess;
  /** Held in memory only: never stored and never sent. */
  position?: Coordinates;
  hasFixTimedOut: boolean;
}

export const useLocationStore = create<LocationState>(() => ({ hasFixTimedOut: false }));

/** Stores the result of an access check or prompt. A rejection is logged and leaves no position. */
export async function recordLocationAccess(pendingAccess: Promise<LocationAccess>): Promise<void> {
  try {
    const access = await pendingAccess;
    useLocationStore.setState(access === 'granted' ? { access } : { access, position: undefined });
  } catch (error) {
    appendToLog([`Location permission request failed: ${String(error)}`]);
    recordFixTimeout();
  }
}

export function setPosition(position: Coordinates): void {
  useLocationStore.setState({ position, hasFixTimedOut: false });
}

/** Drops any earlier position, from which the user may have moved far. */
export function recordFixTimeout(): void {
  useLocationStore.setState({ position: undefined, hasFixTimedOut: true });
}
