import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { IconText } from '@/components/ui/IconText';
import { SceneHero } from '@/components/ui/SceneHero';
import { OUTSIDE_HOURS_TEXT } from '@/lib/domain/drivingHours';
import type { Feature } from '@/lib/domain/models';
import { formatCountDetails, formatOpenCount } from '@/lib/domain/rampSummary';
import { useDrivingHours } from '@/lib/hooks/useDrivingHours';
import { usePollFreshness } from '@/lib/hooks/usePollFreshness';
import { useRampCounts } from '@/lib/hooks/useRampCounts';
import { useTownForecast } from '@/lib/hooks/useTownForecast';

/** The open count and today's driving hours, over the shore illustration. */
export function RampsHero({ ramps }: { ramps: readonly Feature[] }): ReactNode {
  const counts = useRampCounts(ramps);
  const { isLive } = usePollFreshness();
  const { isWithinHours, hoursText, nextOpeningText } = useDrivingHours();
  const { currentRow } = useTownForecast();
  const lines = isWithinHours
    ? [formatCountDetails(counts), `Driving hours ${hoursText}`]
    : [nextOpeningText, `Today’s hours ${hoursText}`, formatCountDetails(counts)];

  return (
    <SceneHero isOvercast={currentRow?.condition.isOvercast}>
      <AppText role="heading" variant="title" color="onScrim">
        {formatOpenCount(counts, isLive)}
      </AppText>
      {!isWithinHours && (
        <IconText icon="clock" text={OUTSIDE_HOURS_TEXT} variant="rowTitle" color="onScrim" />
      )}
      {lines.filter(Boolean).map((line) => (
        <AppText key={line} variant="secondary" weight="500" color="onScrim">
          {line}
        </AppText>
      ))}
    </SceneHero>
  );
}
