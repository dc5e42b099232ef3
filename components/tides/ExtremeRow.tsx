import type { ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconText } from '@/components/ui/IconText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { formatClockTime, formatDayAndTime } from '@/lib/domain/countyTime';
import type { ExtremeSample } from '@/lib/domain/tidePrediction';
import { EXTREME_WORDS, formatExtremeLabel, formatTideHeight } from '@/lib/domain/tideText';
import { useClock } from '@/lib/hooks/useClock';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { useUnits } from '@/lib/hooks/useUnits';

interface ExtremeRowProps {
  extreme: ExtremeSample;
  /** Precedes the time with its day, unless that is today. */
  isDayShown?: boolean;
  style?: StyleProp<ViewStyle>;
}

const EXTREME_ICONS = { high: 'arrowUp', low: 'arrowDown' } as const;
const HEIGHT_COLUMN_WIDTH = 62;

/** One high or low tide, with its time and height. */
export function ExtremeRow({ extreme, isDayShown = false, style }: ExtremeRowProps): ReactNode {
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const { kind, timeMs, heightFt } = extreme;
  const timeText = useClock((nowMs) =>
    isDayShown ? formatDayAndTime(timeMs, nowMs) : formatClockTime(timeMs),
  );
  return (
    <WrappingRow
      accessible
      role="group"
      aria-label={formatExtremeLabel(extreme, timeText, units)}
      style={[styles.row, style]}
    >
      <View style={isLargeText ? styles.stackedKind : styles.inlineKind}>
        <IconText
          icon={EXTREME_ICONS[kind]}
          iconColor="water"
          text={EXTREME_WORDS[kind]}
          variant="body"
          color="text"
        />
      </View>
      <AppText weight="600" isNumeric>
        {timeText}
      </AppText>
      <AppText
        color="secondary"
        align="right"
        isNumeric
        style={!isLargeText && { minWidth: HEIGHT_COLUMN_WIDTH * fontScale }}
      >
        {formatTideHeight(heightFt, units).text}
      </AppText>
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  inlineKind: { flexGrow: 1 },
  stackedKind: { width: '100%' },
});
