import { COUNTY_TIME_ZONE_LABEL } from '@/constants/county';
import { MINUTE_MS } from '@/constants/intervals';
import { formatTimeRange } from './countyTime';
import type { TimeInterval } from './models';
import { getOverlapMs } from './timeIntervals';

export const REMINDER_LEAD_MINUTES = 30;

/** The id holds the interval, so the system's schedule is the only record of a reminder. */
const REMINDER_ID_PATTERN = /^drive-reminder-(\d+)-(\d+)$/;

export function buildReminderId({ startMs, endMs }: TimeInterval): string {
  return `drive-reminder-${startMs}-${endMs}`;
}

/** Returns the intervals of the reminders among `notificationIds`, earliest first. */
export function parseReminderIds(notificationIds: readonly string[]): TimeInterval[] {
  return notificationIds
    .flatMap((id) => {
      const match = REMINDER_ID_PATTERN.exec(id);
      return match ? [{ startMs: Number(match[1]), endMs: Number(match[2]) }] : [];
    })
    .sort((first, second) => first.startMs - second.startMs);
}

export function getReminderTimeMs({ startMs }: TimeInterval): number {
  return startMs - REMINDER_LEAD_MINUTES * MINUTE_MS;
}

/** Matches by overlap, because a newer prediction can move `interval` by a few minutes. */
export function findReminder(
  reminders: readonly TimeInterval[],
  interval: TimeInterval,
): TimeInterval | undefined {
  return reminders.find((reminder) => getOverlapMs(reminder, interval) > 0);
}

export function formatReminder(
  interval: TimeInterval,
  rampName: string,
): { title: string; body: string } {
  return {
    title: `Best time to drive: ${formatTimeRange(interval)} ${COUNTY_TIME_ZONE_LABEL}`,
    body: `Low tide is predicted. Check the status of ${rampName} before you go.`,
  };
}
