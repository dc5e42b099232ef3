import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { Touchable } from '@/components/ui/Touchable';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { SPACING } from '@/constants/theme';
import { formatCountyDate } from '@/lib/domain/countyTime';
import type { ForecastDay, TemperatureRange } from '@/lib/domain/forecastDays';
import { joinDisplayParts, joinLabelParts } from '@/lib/domain/text';
import { formatDaySummary, formatWindSpeed } from '@/lib/domain/weatherText';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { useUnits } from '@/lib/hooks/useUnits';
import { DayDetails } from './DayDetails';
import { PrecipitationText } from './PrecipitationText';
import { TemperatureBar } from './TemperatureBar';

interface DayRowProps {
  day: ForecastDay;
  isToday: boolean;
  scale: TemperatureRange;
  drivingText: string | undefined;
}

/** In points at 100% text. Equal widths align the bars of all rows. */
const COLUMN_WIDTHS = { name: 46, condition: 56 };

/** One day of the week. A tap expands its details. */
export function DayRow({ day, isToday, scale, drivingText }: DayRowProps): ReactNode {
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const { date, condition } = day;
  const formatDayName = (pattern: string): string =>
    isToday ? 'Today' : formatCountyDate(date, pattern);
  const windText = `Wind up to ${formatWindSpeed(day.maxWindMetersPerSecond, units).text}`;
  const temperatureBar = <TemperatureBar range={day} scale={scale} />;

  return (
    <>
      <Touchable
        label={joinLabelParts(formatDayName('EEEE'), formatDaySummary(day, units), drivingText)}
        accessibilityHint="Shows the day’s tides, sunrise and sunset"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.button}
      >
        <WrappingRow style={styles.columns}>
          <AppText weight="600" style={{ minWidth: COLUMN_WIDTHS.name * fontScale }}>
            {formatDayName('EEE')}
          </AppText>
          <View
            style={[
              styles.condition,
              !isLargeText && { minWidth: COLUMN_WIDTHS.condition * fontScale },
            ]}
          >
            <Icon name={condition.icon} size={isLargeText ? 40 : 24} color="accent" />
            {!isLargeText && <PrecipitationText precipMm={day.precipMm} />}
          </View>
          {!isLargeText && <View style={styles.inlineBar}>{temperatureBar}</View>}
          <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} color="secondary" />
        </WrappingRow>
        {isLargeText && (
          <>
            {temperatureBar}
            <PrecipitationText precipMm={day.precipMm} />
          </>
        )}
        {drivingText !== undefined && <IconText icon="car" iconColor="water" text={drivingText} />}
      </Touchable>
      {isExpanded && (
        <DayDetails date={date} weatherText={joinDisplayParts(condition.text, windText)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    gap: SPACING.xxs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: 10,
  },
  columns: { columnGap: SPACING.xs },
  // Without a basis of 0, Yoga gives a row with a growing child a whole line.
  inlineBar: { flex: 1 },
  condition: { alignItems: 'center' },
});
