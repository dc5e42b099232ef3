import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayTides } from '@/components/tides/DayTides';
import { AppText } from '@/components/ui/AppText';
import { IconText } from '@/components/ui/IconText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { SPACING } from '@/constants/theme';
import { type CountyDate, formatClockTime, formatCountyDate } from '@/lib/domain/countyTime';
import { getDaylight } from '@/lib/domain/daylight';
import { joinDisplayParts } from '@/lib/domain/text';
import { usePalette } from '@/lib/hooks/usePalette';
import { useTimeZoneLabel } from '@/lib/hooks/useTimeZoneLabel';

interface DayDetailsProps {
  date: CountyDate;
  /** The day's weather in one line. */
  weatherText: string;
}

/** The content of an expanded day: its weather, tides, sunrise and sunset. */
export function DayDetails({ date, weatherText }: DayDetailsProps): ReactNode {
  const palette = usePalette();
  const timeZoneLabel = useTimeZoneLabel();
  const { sunriseMs, sunsetMs } = getDaylight(date);
  return (
    <View style={[styles.details, { backgroundColor: palette.raised }]}>
      <View>
        <AppText role="heading" weight="600">
          {joinDisplayParts(formatCountyDate(date, 'EEE, MMM d'), timeZoneLabel)}
        </AppText>
        <AppText variant="secondary" color="secondary">
          {weatherText}
        </AppText>
      </View>
      <DayTides date={date} />
      <WrappingRow>
        <IconText
          icon="sunrise"
          iconColor="accent"
          color="text"
          text={`Sunrise ${formatClockTime(sunriseMs)}`}
        />
        <IconText
          icon="sunset"
          iconColor="accent"
          color="text"
          text={`Sunset ${formatClockTime(sunsetMs)}`}
        />
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.lg, padding: SPACING.lg },
});
