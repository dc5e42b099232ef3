import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FeedFallback } from '@/components/ui/FeedFallback';
import { Placeholder } from '@/components/ui/Placeholder';
import { SPACING } from '@/constants/theme';
import { hasPredictionEnded } from '@/lib/domain/tidePrediction';
import { useClock } from '@/lib/hooks/useClock';
import type { StationTides } from '@/lib/hooks/useStationTides';
import { NextTidesCard } from './NextTidesCard';
import { StationHeader } from './StationHeader';
import { TideChart } from './TideChart';

/** The chart and then the next highs and lows, or the reason for their absence. */
export function TideSection({ tides }: { tides: StationTides }): ReactNode {
  const { data: prediction, hasFailed, fetchedAtMs, refresh, station, stations } = tides;
  const hasEnded = useClock((nowMs) => prediction && hasPredictionEnded(prediction, nowMs));
  const header = <StationHeader station={station} stations={stations} />;

  if (prediction && !hasEnded) {
    return (
      <>
        <Card>
          {header}
          <TideChart prediction={prediction} />
        </Card>
        <NextTidesCard extremes={prediction.extremes} fetchedAtMs={fetchedAtMs} />
      </>
    );
  }

  return (
    <Card>
      {header}
      <View style={styles.fallback}>
        {hasEnded ? (
          <EmptyState
            icon="stale"
            title="Tides are out of date"
            message="The last tide times on this device have passed."
            action={{ title: 'Try again', icon: 'refresh', onPress: refresh }}
          />
        ) : (
          <FeedFallback hasFailed={hasFailed} subject="tides">
            <Placeholder height={40} width="65%" />
            <Placeholder height={206} />
          </FeedFallback>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fallback: { padding: SPACING.lg },
});
