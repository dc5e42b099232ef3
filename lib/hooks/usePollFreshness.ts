import { FEED_MAX_AGE_MS } from '@/constants/intervals';
import { formatDayAndTime } from '@/lib/domain/countyTime';
import { useClock } from './useClock';
import { useStatusFeed } from './useStatusFeed';

interface PollFreshness {
  /** True when the statuses come from a recent, successful poll. */
  isLive: boolean;
  /** "Checked just now". Absent while offline, when the banner gives the time. */
  checkedText?: string;
}

const MAX_LIVE_AGE_MS = 2 * FEED_MAX_AGE_MS.statuses;

export function usePollFreshness(): PollFreshness {
  const { fetchedAtMs, isOffline } = useStatusFeed();
  return useClock((nowMs) => {
    if (isOffline || fetchedAtMs === undefined) return { isLive: false };
    const isLive = nowMs - fetchedAtMs < MAX_LIVE_AGE_MS;
    return {
      isLive,
      checkedText: `Checked ${isLive ? 'just now' : formatDayAndTime(fetchedAtMs, nowMs)}`,
    };
  });
}
