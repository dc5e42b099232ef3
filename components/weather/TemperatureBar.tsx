import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RangeBar } from '@/components/ui/RangeBar';
import type { TemperatureRange } from '@/lib/domain/forecastDays';
import { formatTemperature } from '@/lib/domain/weatherText';
import { useUnits } from '@/lib/hooks/useUnits';

interface TemperatureBarProps {
  range: TemperatureRange;
  /** The temperatures at the ends of the track. */
  scale: TemperatureRange;
}

const LABEL_WIDTH = 28;

/** A low and a high, at the ends of a bar that locates them on `scale`. */
export function TemperatureBar({ range, scale }: TemperatureBarProps): ReactNode {
  const units = useUnits();
  const labelStyle = { minWidth: LABEL_WIDTH * useWindowDimensions().fontScale };
  const getFraction = (temperatureC: number): number =>
    (temperatureC - scale.lowC) / (scale.highC - scale.lowC);
  return (
    <View style={styles.row}>
      <AppText color="secondary" isNumeric style={labelStyle}>
        {formatTemperature(range.lowC, units)}
      </AppText>
      <RangeBar
        startFraction={getFraction(range.lowC)}
        endFraction={getFraction(range.highC)}
        endColor="accent"
      />
      <AppText weight="600" align="right" isNumeric style={labelStyle}>
        {formatTemperature(range.highC, units)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, gap: 6 },
});
