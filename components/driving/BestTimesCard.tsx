import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { FeedFallback } from '@/components/ui/FeedFallback';
import { Placeholder } from '@/components/ui/Placeholder';
import { SPACING } from '@/constants/theme';
import { DRIVING_ADVICE_CAVEAT } from '@/lib/domain/drivingIntervals';
import type { Feature } from '@/lib/domain/models';
import { useBeachTides } from '@/lib/hooks/useBeachTides';
import { useTimeZoneLabel } from '@/lib/hooks/useTimeZoneLabel';
import { ReminderList } from './ReminderList';
import { UpcomingIntervals } from './UpcomingIntervals';

/** The next low-water driving intervals, each with a reminder that opens `ramp`. */
export function BestTimesCard({ ramp }: { ramp: Feature }): ReactNode {
  const { data: tides, hasFailed } = useBeachTides();
  const timeZoneLabel = useTimeZoneLabel();
  return (
    <Card>
      <CardHeader
        icon="waves"
        title="Best times to drive"
        accessory={
          timeZoneLabel !== undefined && (
            <AppText variant="caption" weight="400" color="secondary">
              {timeZoneLabel}
            </AppText>
          )
        }
      />
      <View style={styles.body}>
        {tides ? (
          <>
            <UpcomingIntervals ramp={ramp} samples={tides.samples} />
            <AppText variant="caption" weight="400" color="secondary">
              {DRIVING_ADVICE_CAVEAT}
            </AppText>
          </>
        ) : (
          <FeedFallback hasFailed={hasFailed} subject="tides">
            <Placeholder height={140} />
          </FeedFallback>
        )}
      </View>
      <ReminderList />
    </Card>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
