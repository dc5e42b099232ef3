import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { UpdatedBadge } from '@/components/ui/UpdatedBadge';
import { FEED_MAX_AGE_MS } from '@/constants/intervals';
import { SPACING } from '@/constants/theme';
import { type ForecastRow, listHourlyRows } from '@/lib/domain/forecastRows';
import { useCardWidth } from '@/lib/hooks/useCardWidth';
import { useClock } from '@/lib/hooks/useClock';
import { HourColumn } from './HourColumn';

interface HourlyCardProps {
  rows: readonly ForecastRow[];
  currentRow: ForecastRow | undefined;
  fetchedAtMs: number | undefined;
}

/** In points at 100% text. */
const MIN_COLUMN_WIDTH = 56;

/** The next 24 hours, in a strip that scrolls sideways. */
export function HourlyCard({ rows, currentRow, fetchedAtMs }: HourlyCardProps): ReactNode {
  const hourlyRows = useClock((nowMs) => listHourlyRows(rows, nowMs));
  const cardWidth = useCardWidth();
  const { fontScale } = useWindowDimensions();
  if (hourlyRows.length === 0) return null;

  // The card's edge halves a column, which shows that the strip scrolls.
  const visibleColumnCount = Math.round(cardWidth / (MIN_COLUMN_WIDTH * fontScale)) - 0.5;
  const columnWidth = cardWidth / Math.max(1.5, visibleColumnCount);
  return (
    <Card>
      <CardHeader
        icon="clock"
        title="Next 24 hours"
        accessory={<UpdatedBadge fetchedAtMs={fetchedAtMs} maxAgeMs={FEED_MAX_AGE_MS.weather} />}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {hourlyRows.map((row) => (
          <HourColumn
            key={row.startMs}
            row={row}
            isCurrent={row === currentRow}
            minWidth={columnWidth}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: SPACING.md },
});
