import type { StoreApi } from 'zustand';

/** Every zustand store that the app has created. */
export const registeredStores = new Set<StoreApi<unknown>>();

/** Returns each store to its state at process start. */
export function resetStores(): void {
  registeredStores.forEach((store) => store.setState(store.getInitialState(), true));
}
