import { MAX_CLOCK_SKEW_MS } from '@/constants/intervals';
import type { StatusItem } from './models';

type KnownStatus = Pick<StatusItem, 'status' | 'reason'>;

export interface StatusSnapshot {
  /** The items of the latest poll. A feature that is absent here is unknown. */
  itemsById: ReadonlyMap<string, StatusItem>;
  /** The latest status other than unknown of each feature: the baseline for changes. */
  lastStatusById: ReadonlyMap<string, KnownStatus>;
}

interface StatusDiff {
  /** Reuses each unchanged item, and is the previous snapshot itself when nothing differs. */
  snapshot: StatusSnapshot;
  /** The items that warrant an animation, an announcement and an alert. */
  changes: StatusItem[];
}

function hasSameStatus(first: KnownStatus, second: KnownStatus): boolean {
  return (
    first.status === second.status && first.reason?.toLowerCase() === second.reason?.toLowerCase()
  );
}

/** The newer item wins. A disagreement is unknown on a tie, or when the newer is in the future. */
function resolveDuplicate(first: StatusItem, second: StatusItem, nowMs: number): StatusItem {
  const firstMs = Date.parse(first.updatedAt);
  const secondMs = Date.parse(second.updatedAt);
  const newerItem = secondMs > firstMs ? second : first;
  const isOrderKnown =
    firstMs !== secondMs && Math.max(firstMs, secondMs) <= nowMs + MAX_CLOCK_SKEW_MS;
  if (isOrderKnown || hasSameStatus(first, second)) return newerItem;
  return { featureId: first.featureId, status: 'unknown', updatedAt: newerItem.updatedAt };
}

export function indexStatusItems(
  items: readonly StatusItem[],
  nowMs: number = Date.now(),
): Map<string, StatusItem> {
  const itemsById = new Map<string, StatusItem>();
  for (const item of items) {
    const duplicate = itemsById.get(item.featureId);
    itemsById.set(item.featureId, duplicate ? resolveDuplicate(duplicate, item, nowMs) : item);
  }
  return itemsById;
}

/** A new reason counts only on an open feature, where it is a restriction. */
function isChange(lastStatus: KnownStatus | undefined, item: StatusItem): boolean {
  if (lastStatus?.status !== item.status) return true;
  return item.status === 'open' && !hasSameStatus(lastStatus, item);
}

/** Compares a poll with the `previous` snapshot. The first poll ever has no changes. */
export function diffStatuses(
  previous: StatusSnapshot | undefined,
  polledItems: readonly StatusItem[],
  nowMs: number = Date.now(),
): StatusDiff {
  const itemsById = indexStatusItems(polledItems, nowMs);
  const updatedItems: StatusItem[] = [];
  for (const [featureId, item] of itemsById) {
    const previousItem = previous?.itemsById.get(featureId);
    if (previousItem?.updatedAt === item.updatedAt && hasSameStatus(previousItem, item)) {
      itemsById.set(featureId, previousItem);
    } else {
      updatedItems.push(item);
    }
  }
  if (updatedItems.length === 0 && previous?.itemsById.size === itemsById.size) {
    return { snapshot: previous, changes: [] };
  }

  const lastStatusById = new Map(previous?.lastStatusById);
  const changes: StatusItem[] = [];
  for (const item of updatedItems.filter(({ status }) => status !== 'unknown')) {
    if (previous && isChange(lastStatusById.get(item.featureId), item)) changes.push(item);
    lastStatusById.set(item.featureId, { status: item.status, reason: item.reason });
  }
  return { snapshot: { itemsById, lastStatusById }, changes };
}
