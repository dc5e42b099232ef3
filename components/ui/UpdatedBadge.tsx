import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { formatDayAndTime } from '@/lib/domain/countyTime';
import { STALE_STATUS_TEXT } from '@/lib/domain/statusText';
import { joinLabelParts } from '@/lib/domain/text';
import { useClock } from '@/lib/hooks/useClock';
import { DotBadge } from './DotBadge';

interface UpdatedBadgeProps {
  fetchedAtMs: number | undefined;
  /** The age past which the badge warns in place of giving the time. */
  maxAgeMs: number;
}

/** The time of a feed's last successful read, for a `CardHeader`. */
export function UpdatedBadge({ fetchedAtMs, maxAgeMs }: UpdatedBadgeProps): ReactNode {
  const age = useClock((nowMs) =>
    fetchedAtMs === undefined
      ? undefined
      : { timeText: formatDayAndTime(fetchedAtMs, nowMs), isStale: nowMs - fetchedAtMs > maxAgeMs },
  );
  if (!age) return null;

  const { timeText, isStale } = age;
  const label = joinLabelParts(`Updated ${timeText}`, isStale && STALE_STATUS_TEXT);
  return (
    <View accessible role="group" aria-label={label} style={styles.container}>
      <DotBadge
        text={isStale ? STALE_STATUS_TEXT : timeText}
        dotColor={isStale ? 'unknown' : 'open'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', paddingVertical: SPACING.sm },
});
