import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { UpdatedBadge } from '@/components/ui/UpdatedBadge';
import { FEED_MAX_AGE_MS } from '@/constants/intervals';
import { SPACING } from '@/constants/theme';
import { getChartInterval } from '@/lib/domain/tideChartLayout';
import { type ExtremeSample, listExtremes, listNextExtremes } from '@/lib/domain/tidePrediction';
import { useClock } from '@/lib/hooks/useClock';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { usePalette } from '@/lib/hooks/usePalette';
import { ExtremeRow } from './ExtremeRow';

interface NextTidesCardProps {
  extremes: readonly ExtremeSample[];
  fetchedAtMs: number | undefined;
}

const DEFAULT_ROW_COUNT = 4;

/** The next highs and lows. At large text it lists all on the chart, whose labels do not scale. */
export function NextTidesCard({ extremes, fetchedAtMs }: NextTidesCardProps): ReactNode {
  const palette = usePalette();
  const maxRowCount = useIsLargeText() ? Infinity : DEFAULT_ROW_COUNT;
  const nextExtremes = useClock((nowMs) => {
    const chartExtremes = listExtremes(extremes, getChartInterval(nowMs));
    return listNextExtremes(chartExtremes, nowMs).slice(0, maxRowCount);
  });
  if (nextExtremes.length === 0) return null;

  return (
    <Card>
      <CardHeader
        icon="highTide"
        title="Next tides"
        accessory={<UpdatedBadge fetchedAtMs={fetchedAtMs} maxAgeMs={FEED_MAX_AGE_MS.tides} />}
      />
      {nextExtremes.map((extreme, index) => (
        <ExtremeRow
          key={extreme.timeMs}
          extreme={extreme}
          isDayShown
          style={[styles.row, index > 0 && { borderTopWidth: 1, borderColor: palette.border }]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
});
