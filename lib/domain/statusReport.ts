import { MAX_CLOCK_SKEW_MS, STALE_STATUS_AGE_MS } from '@/constants/intervals';
import { formatDayAndTime } from './countyTime';
import type { Feature, Status } from './models';
import type { StatusSnapshot } from './statusDiff';

/** The status that the app shows for a feature. */
export interface StatusReport {
  status: Status;
  reason?: string;
  updatedAt?: string;
}

export interface StatusAge {
  /** Absent when the report has no time, or a time in the future. */
  timeText?: string;
  isStale: boolean;
}

const UNKNOWN_REPORT: StatusReport = { status: 'unknown' };

/**
 * The status feed is authoritative once it has loaded. Until then (`snapshot` is undefined)
 * the feature feed's own status applies, provided that it has a time.
 */
export function getStatusReport(
  feature: Feature,
  snapshot: StatusSnapshot | undefined,
): StatusReport {
  if (snapshot) return snapshot.itemsById.get(feature.id) ?? UNKNOWN_REPORT;
  const { status, statusReason, statusUpdatedAt } = feature;
  if (!status || !statusUpdatedAt) return UNKNOWN_REPORT;
  return { status, reason: statusReason, updatedAt: statusUpdatedAt };
}

export function getStatusAge(
  { updatedAt }: StatusReport,
  nowMs: number,
  formatTime: (instantMs: number, nowMs: number) => string = formatDayAndTime,
): StatusAge {
  if (!updatedAt) return { isStale: false };
  const updatedMs = Date.parse(updatedAt);
  if (updatedMs > nowMs + MAX_CLOCK_SKEW_MS) return { isStale: true };
  return {
    timeText: formatTime(updatedMs, nowMs),
    isStale: nowMs - updatedMs > STALE_STATUS_AGE_MS,
  };
}

/** A reason on an open feature is a restriction, such as "4x4 only". */
export function isRestricted({ status, reason }: StatusReport): boolean {
  return status === 'open' && reason !== undefined;
}

/** The county reports on every ramp and inlet park, so an unknown status there is notable. */
export function isStatusNotable(feature: Feature, { status }: StatusReport): boolean {
  return status !== 'unknown' || feature.type === 'ramp' || feature.type === 'inletPark';
}
