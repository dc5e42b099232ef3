import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';
import type { ForecastRow } from '@/lib/domain/forecastRows';
import { joinLabelParts } from '@/lib/domain/text';
import {
  formatHour,
  formatRowSummary,
  formatTemperature,
  formatWindSpeed,
} from '@/lib/domain/weatherText';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { useUnits } from '@/lib/hooks/useUnits';
import { PrecipitationText } from './PrecipitationText';
import { WindArrow } from './WindArrow';

interface HourColumnProps {
  row: ForecastRow;
  isCurrent: boolean;
  minWidth: number;
}

/** One hour of the strip: its sky, temperature, wind and rain. */
export function HourColumn({ row, isCurrent, minWidth }: HourColumnProps): ReactNode {
  const units = useUnits();
  const iconScale = useIsLargeText() ? 1.6 : 1;
  const timeText = isCurrent ? 'Now' : formatHour(row.startMs);
  return (
    <View
      accessible
      role="group"
      aria-label={joinLabelParts(timeText, formatRowSummary(row, units))}
      style={[styles.column, { minWidth }]}
    >
      <AppText
        variant="secondary"
        color={isCurrent ? 'text' : 'secondary'}
        weight={isCurrent ? '600' : '400'}
      >
        {timeText}
      </AppText>
      <Icon name={row.condition.icon} size={26 * iconScale} color="accent" />
      <AppText variant="rowTitle" isNumeric>
        {formatTemperature(row.airTempC, units)}
      </AppText>
      <View style={styles.wind}>
        <WindArrow windFromDeg={row.windFromDeg} size={13 * iconScale} color="secondary" />
        <AppText variant="caption" color="secondary" weight="400" isNumeric>
          {formatWindSpeed(row.windMs, units).text}
        </AppText>
      </View>
      <PrecipitationText precipMm={row.precipMm} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  wind: { alignItems: 'center', gap: SPACING.xxs, paddingTop: SPACING.xxs },
});
