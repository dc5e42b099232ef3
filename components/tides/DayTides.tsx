import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconText } from '@/components/ui/IconText';
import { SPACING } from '@/constants/theme';
import type { CountyDate } from '@/lib/domain/countyTime';
import { listExtremes } from '@/lib/domain/tidePrediction';
import { getDayInterval } from '@/lib/domain/timeIntervals';
import { useStationTides } from '@/lib/hooks/useStationTides';
import { ExtremeRow } from './ExtremeRow';

/** The highs and lows of `date` at the selected station. */
export function DayTides({ date }: { date: CountyDate }): ReactNode {
  const { data: prediction, station } = useStationTides();
  const extremes = listExtremes(prediction?.extremes ?? [], getDayInterval(date));
  if (extremes.length === 0)
    return <IconText icon="waves" text="Tide times aren’t available for this day." />;

  return (
    <View style={styles.list}>
      <AppText variant="overline" color="secondary">
        {station ? `Tides at ${station.name}` : 'Tides'}
      </AppText>
      {extremes.map((extreme) => (
        <ExtremeRow key={extreme.timeMs} extreme={extreme} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
