import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RangeBar } from '@/components/ui/RangeBar';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { SPACING } from '@/constants/theme';
import { formatTimeRange } from '@/lib/domain/countyTime';
import type { Feature, TimeInterval } from '@/lib/domain/models';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { ReminderToggle } from './ReminderToggle';

interface IntervalRowProps {
  dayLabel: string;
  interval: TimeInterval;
  /** The day's driving hours, which the bar's track spans. */
  hours: TimeInterval;
  ramp: Feature;
}

/** One driving interval as text and as a bar, with its reminder. */
export function IntervalRow({ dayLabel, interval, hours, ramp }: IntervalRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const timeText = formatTimeRange(interval);
  const getFraction = (instantMs: number): number =>
    (instantMs - hours.startMs) / (hours.endMs - hours.startMs);

  return (
    <View style={!isLargeText && styles.inlineRow}>
      <View accessible style={[styles.interval, !isLargeText && styles.inlineInterval]}>
        <WrappingRow style={styles.labels}>
          <AppText weight="600">{dayLabel}</AppText>
          <AppText variant="secondary" weight="500">
            {timeText}
          </AppText>
        </WrappingRow>
        <RangeBar
          startFraction={getFraction(interval.startMs)}
          endFraction={getFraction(interval.endMs)}
        />
      </View>
      <ReminderToggle interval={interval} intervalText={`${dayLabel} ${timeText}`} ramp={ramp} />
    </View>
  );
}

const styles = StyleSheet.create({
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  interval: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  inlineInterval: { flex: 1 },
  labels: { rowGap: 0 },
});
