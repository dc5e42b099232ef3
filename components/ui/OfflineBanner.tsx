import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { formatDayAndTime } from '@/lib/domain/countyTime';
import { joinDisplayParts } from '@/lib/domain/text';
import { useClock } from '@/lib/hooks/useClock';
import type { FeedResult } from '@/lib/hooks/useFeed';
import { usePalette } from '@/lib/hooks/usePalette';
import { useTimeZoneLabel } from '@/lib/hooks/useTimeZoneLabel';
import { IconText } from './IconText';

interface OfflineBannerProps {
  feed: Pick<FeedResult<unknown>, 'data' | 'isOffline' | 'fetchedAtMs'>;
}

/** Gives the time of the last successful read while a screen shows cached data. */
export function OfflineBanner({
  feed: { data, isOffline, fetchedAtMs },
}: OfflineBannerProps): ReactNode {
  const palette = usePalette();
  const timeZoneLabel = useTimeZoneLabel();
  const text = useClock((nowMs) =>
    fetchedAtMs
      ? joinDisplayParts(
          `Offline: last updated ${formatDayAndTime(fetchedAtMs, nowMs)}`,
          timeZoneLabel,
        )
      : 'Offline',
  );
  if (!isOffline || data === undefined) return null;

  return (
    <View role="status" style={[styles.banner, { backgroundColor: palette.raised }]}>
      <IconText icon="cloudOff" text={text} variant="banner" color="text" />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
