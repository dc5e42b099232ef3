import { groupItems } from './collections';
import type { Feature, FeatureType, Status } from './models';
import type { StatusAge, StatusReport } from './statusReport';
import { formatQuantity, joinDisplayParts, joinLabelParts } from './text';

export interface FeatureChange {
  feature: Feature;
  report: StatusReport;
}

export const STALE_STATUS_TEXT = 'May be out of date';

const STATUS_WORDS: Record<Status, string> = {
  open: 'Open',
  closed: 'Closed',
  full: 'Full',
  tideClosed: 'Tide-closed',
  unknown: 'Unknown',
};

const LIFEGUARD_STATUS_WORDS = { ...STATUS_WORDS, open: 'Staffed', closed: 'Not staffed' };

/** A summary of more changes than this gives counts in place of names. */
const MAX_NAMED_CHANGE_COUNT = 3;

export function getStatusWord(featureType: FeatureType, status: Status): string {
  return (featureType === 'lifeguard' ? LIFEGUARD_STATUS_WORDS : STATUS_WORDS)[status];
}

/** Returns the status with its reason: "Open · 4x4 only". */
export function formatStatus(featureType: FeatureType, { status, reason }: StatusReport): string {
  return joinDisplayParts(getStatusWord(featureType, status), reason);
}

/** Returns "Open · 4x4 only, updated 7:20 AM, may be out of date". */
export function formatStatusWithAge(
  featureType: FeatureType,
  report: StatusReport,
  { timeText, isStale }: StatusAge,
): string {
  return joinLabelParts(
    formatStatus(featureType, report),
    timeText && `updated ${timeText}`,
    isStale && STALE_STATUS_TEXT.toLowerCase(),
  );
}

/** Returns "Flagler Ave is now Closed · High tide". */
function formatChange({ feature, report }: FeatureChange): string {
  return `${feature.name} is now ${formatStatus(feature.type, report)}`;
}

/** Summarises all the changes of one poll in one message. */
export function formatChangeSummary(changes: readonly FeatureChange[]): string {
  if (changes.length <= MAX_NAMED_CHANGE_COUNT) return changes.map(formatChange).join('. ');
  const noun = changes.every(({ feature }) => feature.type === 'ramp') ? 'ramp' : 'place';
  const groups = groupItems(changes, ({ feature, report }) => formatStatus(feature.type, report));
  return [...groups]
    .map(([statusText, group]) => `${formatQuantity(group.length, noun)} now ${statusText}`)
    .join('. ');
}
