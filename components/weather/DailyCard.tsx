import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { SPACING } from '@/constants/theme';
import type { CountyDate } from '@/lib/domain/countyTime';
import { DRIVING_ADVICE_CAVEAT } from '@/lib/domain/drivingIntervals';
import { type ForecastDay, getTemperatureScale } from '@/lib/domain/forecastDays';
import { formatQuantity } from '@/lib/domain/text';
import { useDrivingDayTexts } from '@/lib/hooks/useDrivingDayTexts';
import { usePalette } from '@/lib/hooks/usePalette';
import { DayRow } from './DayRow';

interface DailyCardProps {
  days: readonly ForecastDay[];
  today: CountyDate;
}

/** The week, with each day's temperatures on one shared scale. */
export function DailyCard({ days, today }: DailyCardProps): ReactNode {
  const palette = usePalette();
  const drivingTexts = useDrivingDayTexts(days.map(({ date }) => date));
  if (days.length === 0) return null;

  const scale = getTemperatureScale(days);
  return (
    <Card>
      <CardHeader icon="calendar" title={formatQuantity(days.length, 'day')} />
      {days.map((day, index) => (
        <View key={day.date} style={{ borderBottomWidth: 1, borderColor: palette.border }}>
          <DayRow
            day={day}
            isToday={day.date === today}
            scale={scale}
            drivingText={drivingTexts?.[index]}
          />
        </View>
      ))}
      <AppText variant="caption" weight="400" color="secondary" style={styles.caveat}>
        {DRIVING_ADVICE_CAVEAT}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  caveat: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
