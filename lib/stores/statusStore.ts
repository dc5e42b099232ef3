import { z } from 'zod';
import { create } from 'zustand';
import { type StatusItem, statusItemSchema } from '@/lib/domain/models';
import { diffStatuses, indexStatusItems, type StatusSnapshot } from '@/lib/domain/statusDiff';
import { readDisposableJson, writeJson } from '@/lib/storage/jsonStorage';
import { LAST_STATUS_KEY } from '@/lib/storage/storageKeys';

export interface StatusPoll {
  changes: StatusItem[];
  isFirstSinceLaunch: boolean;
}

interface StatusState {
  /** Undefined until the status feed has loaded once since install. */
  snapshot?: StatusSnapshot;
  latestPoll?: StatusPoll;
  /** True once a poll has ended since launch, in success or in failure. */
  hasPolled: boolean;
}

const lastStatusEntriesSchema = z.array(
  z.tuple([z.string(), statusItemSchema.pick({ status: true, reason: true })]),
);

export const useStatusStore = create<StatusState>(() => ({ hasPolled: false }));

export async function hydrateStatuses(cachedItems: StatusItem[] | undefined): Promise<void> {
  const lastStatusEntries = await readDisposableJson(LAST_STATUS_KEY, lastStatusEntriesSchema);
  if (!cachedItems && !lastStatusEntries) return;
  useStatusStore.setState({
    snapshot: {
      itemsById: indexStatusItems(cachedItems ?? []),
      lastStatusById: new Map(lastStatusEntries),
    },
  });
}

export function applyStatusPoll(items: readonly StatusItem[]): void {
  const previous = useStatusStore.getState();
  const { snapshot, changes } = diffStatuses(previous.snapshot, items);
  useStatusStore.setState({
    snapshot,
    latestPoll: { changes, isFirstSinceLaunch: !previous.hasPolled },
    hasPolled: true,
  });
  if (snapshot !== previous.snapshot) void writeJson(LAST_STATUS_KEY, [...snapshot.lastStatusById]);
}

export function recordFailedPoll(): void {
  useStatusStore.setState({ hasPolled: true });
}

/**
 * Makes every status unknown until the next poll. The snapshot itself stays: without one the
 * feature feed's older statuses would apply, and the next poll could find no change to alert on.
 */
export function clearStatusItems(): void {
  useStatusStore.setState(({ snapshot }) => ({
    snapshot: snapshot && { ...snapshot, itemsById: new Map() },
  }));
}

/** Calls `listener` after each poll that has changes. Returns the unsubscribe function. */
export function subscribeToStatusChanges(listener: (poll: StatusPoll) => void): () => void {
  return useStatusStore.subscribe(({ latestPoll }, previous) => {
    if (latestPoll !== previous.latestPoll && latestPoll?.changes.length) listener(latestPoll);
  });
}
