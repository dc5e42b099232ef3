import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { formatDayAndTime } from '@/lib/domain/countyTime';
import { joinDisplayParts } from '@/lib/domain/text';
import { buildTideChartLayout, getChartInterval } from '@/lib/domain/tideChartLayout';
import { getTideLevel, listNextExtremes, type TidePrediction } from '@/lib/domain/tidePrediction';
import { formatChartSummary, formatTimeToExtreme } from '@/lib/domain/tideText';
import { useCardWidth } from '@/lib/hooks/useCardWidth';
import { useClock, useNowMs } from '@/lib/hooks/useClock';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { useTimeZoneLabel } from '@/lib/hooks/useTimeZoneLabel';
import { useUnits } from '@/lib/hooks/useUnits';
import { TideCursor } from './TideCursor';
import { TidePlot } from './TidePlot';
import { TideReadout } from './TideReadout';
import { useChartDrag } from './useChartDrag';

const PLOT_HEIGHT = 176;

/** The 48 h curve and the level now, or at the time under a horizontal drag. */
export function TideChart({ prediction }: { prediction: TidePrediction }): ReactNode {
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const timeZoneLabel = useTimeZoneLabel();
  const width = useCardWidth();
  const nowMs = useNowMs();
  const interval = useClock(getChartInterval);

  const layout = useMemo(
    () => buildTideChartLayout(prediction, interval, { width, height: PLOT_HEIGHT }),
    [prediction, interval, width],
  );
  const { dragGesture, cursorTimeMs } = useChartDrag(layout);

  const summary = useMemo(
    () => formatChartSummary(layout.extremes, nowMs, units),
    [layout, nowMs, units],
  );
  const currentLevel = getTideLevel(prediction, nowMs);
  const [nextExtreme] = listNextExtremes(prediction.extremes, nowMs);
  const cursor =
    cursorTimeMs === undefined
      ? undefined
      : {
          level: getTideLevel(prediction, cursorTimeMs),
          timeText: formatDayAndTime(cursorTimeMs, nowMs),
        };
  const readout = cursor ? (
    <TideReadout level={cursor.level} caption={cursor.timeText} />
  ) : (
    <TideReadout
      level={currentLevel}
      caption={nextExtreme && formatTimeToExtreme(nextExtreme, nowMs)}
    />
  );
  const footnote = joinDisplayParts(
    prediction.isApproximate && 'Approximate between highs and lows',
    timeZoneLabel && `Shown in ${timeZoneLabel}`,
  );

  // At large text the readout follows the plot, which it would otherwise push off the screen.
  return (
    <>
      {!isLargeText && readout}
      <GestureDetector gesture={dragGesture} touchAction="pan-y">
        <View accessible role="img" aria-label={summary}>
          <TidePlot layout={layout} isApproximate={prediction.isApproximate} />
          {currentLevel && (
            <TideCursor
              layout={layout}
              sample={currentLevel}
              color="accent"
              label={cursor ? undefined : 'Now'}
            />
          )}
          {cursor?.level && (
            <TideCursor
              layout={layout}
              sample={cursor.level}
              color="text"
              label={cursor.timeText}
            />
          )}
        </View>
      </GestureDetector>
      {isLargeText && readout}
      {footnote !== '' && (
        <AppText variant="secondary" color="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
