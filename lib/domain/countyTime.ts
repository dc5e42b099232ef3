import { format } from 'date-fns/format';
import { formatInTimeZone } from 'date-fns-tz';
import { COUNTY_TIME_ZONE } from '@/constants/county';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/intervals';
import type { TimeInterval } from './models';

/** A calendar date in the county's time zone, as `yyyy-MM-dd`. */
export type CountyDate = string;

const offsetMsByEpochHour = new Map<number, number>();

/**
 * Returns the county's UTC offset, cached by hour because `Intl` is slow on Hermes.
 * Only the offset comes from date-fns-tz: its wall-clock conversions pass through the device's
 * time zone, and are off by an hour near a clock change in either zone.
 */
function getOffsetMs(instantMs: number): number {
  const epochHour = Math.floor(instantMs / HOUR_MS);
  let offsetMs = offsetMsByEpochHour.get(epochHour);
  if (offsetMs === undefined) {
    const isoOffset = formatInTimeZone(instantMs, COUNTY_TIME_ZONE, 'xxx');
    offsetMs = -Date.parse(`1970-01-01T00:00:00${isoOffset}`);
    offsetMsByEpochHour.set(epochHour, offsetMs);
  }
  return offsetMs;
}

/** Returns a Date whose UTC fields hold the county's wall-clock time. */
function getWallClock(instantMs: number): Date {
  return new Date(instantMs + getOffsetMs(instantMs));
}

function formatUtcDate(date: Date): CountyDate {
  return date.toISOString().slice(0, 10);
}

export function getCountyDate(instantMs: number): CountyDate {
  return formatUtcDate(getWallClock(instantMs));
}

/** Returns the instant at which the county's clocks show `time` (`HH:mm`) on `date`. */
export function getCountyInstant(date: CountyDate, time: string): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
  return wallClockMs - getOffsetMs(estimateMs);
}

export function addCountyDays(date: CountyDate, dayCount: number): CountyDate {
  return formatUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Formats the county's time of day with a date-fns `pattern`: "6:32 PM". */
export function formatClockTime(instantMs: number, pattern: string = 'h:mm a'): string {
  const wallClock = getWallClock(instantMs);
  return format(new Date(2000, 0, 1, wallClock.getUTCHours(), wallClock.getUTCMinutes()), pattern);
}

/** Returns "7:20 – 9:45 AM", or "7:19 AM – 5:42 PM" across noon. */
export function formatTimeRange({ startMs, endMs }: TimeInterval): string {
  const isSamePeriod = formatClockTime(startMs, 'a') === formatClockTime(endMs, 'a');
  return `${formatClockTime(startMs, isSamePeriod ? 'h:mm' : undefined)} – ${formatClockTime(endMs)}`;
}

/** Formats `date` with a date-fns `pattern`. */
export function formatCountyDate(date: CountyDate, pattern: string): string {
  return format(new Date(`${date}T12:00:00`), pattern);
}

/** Returns "Today", "Yesterday", a weekday for the coming week, or a date such as "Jan 3". */
export function formatDayLabel(date: CountyDate, today: CountyDate): string {
  const dayOffset = (Date.parse(date) - Date.parse(today)) / DAY_MS;
  if (dayOffset === 0) return 'Today';
  if (dayOffset === -1) return 'Yesterday';
  if (dayOffset > 0 && dayOffset < 7) return formatCountyDate(date, 'EEE');
  return formatCountyDate(date, Math.abs(dayOffset) < 180 ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns the time, preceded by its day unless that is today: "Yesterday 6:32 PM". */
export function formatDayAndTime(instantMs: number, nowMs: number): string {
  const date = getCountyDate(instantMs);
  const today = getCountyDate(nowMs);
  const time = formatClockTime(instantMs);
  if (date === today) return time;
  const dayLabel = formatDayLabel(date, today);
  // A comma separates two numbers: "Jan 9, 9:41 AM".
  return `${dayLabel}${/\d$/.test(dayLabel) ? ',' : ''} ${time}`;
}

export function isDeviceOnCountyTime(nowMs: number): boolean {
  return -new Date(nowMs).getTimezoneOffset() * MINUTE_MS === getOffsetMs(nowMs);
}
