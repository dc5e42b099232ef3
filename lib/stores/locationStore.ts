import { create } from 'zustand';
import type { Coordinates } from '@/lib/domain/models';
import type { LocationAccess } from '@/lib/services/services';

interface LocationState {
  /** Undefined until the first check ends. */
  access?: LocationAccess;
  /** Held in memory only: never stored and never sent. */
  position?: Coordinates;
  hasFixTimedOut: boolean;
}

export const useLocationStore = create<LocationState>(() => ({ hasFixTimedOut: false }));

export function setLocationAccess(access: LocationAccess): void {
  useLocationStore.setState(access === 'granted' ? { access } : { access, position: undefined });
}

export function setPosition(position: Coordinates): void {
  useLocationStore.setState({ position, hasFixTimedOut: false });
}

/** Drops any earlier position, from which the user may have moved far. */
export function recordFixTimeout(): void {
  useLocationStore.setState({ position: undefined, hasFixTimedOut: true });
}
