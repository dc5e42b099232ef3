import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { joinLabelParts } from '@/lib/domain/text';
import type { TideLevel } from '@/lib/domain/tidePrediction';
import { formatTideHeight, formatTideTrend } from '@/lib/domain/tideText';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { useUnits } from '@/lib/hooks/useUnits';

interface TideReadoutProps {
  /** Undefined where the curve has no data. */
  level: TideLevel | undefined;
  caption: string | undefined;
}

/** A water level in large type, with its trend and a caption. */
export function TideReadout({ level, caption }: TideReadoutProps): ReactNode {
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const height = level && formatTideHeight(level.heightFt, units);
  const trendText = level ? formatTideTrend(level) : 'Height unavailable';
  return (
    <View
      accessible
      role="group"
      aria-label={joinLabelParts('Tide', height?.spokenText, trendText, caption)}
      style={[styles.readout, isLargeText && styles.wrapping]}
    >
      <AppText variant="figure" isNumeric style={styles.figure}>
        {height?.text ?? '–'}
      </AppText>
      <View style={styles.trend}>
        <AppText color={level ? 'water' : 'text'} weight="600">
          {trendText}
        </AppText>
        <AppText variant="secondary" color="secondary" isNumeric>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  wrapping: { flexWrap: 'wrap' },
  figure: { flexShrink: 0 },
  trend: { flexShrink: 1, maxWidth: '100%' },
});
