import type { ReactNode } from 'react';
import { StatusOfflineBanner } from '@/components/status/StatusOfflineBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { FeedFallback } from '@/components/ui/FeedFallback';
import { Placeholder } from '@/components/ui/Placeholder';
import { PlaceholderRows } from '@/components/ui/PlaceholderRows';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useFeaturesOfType } from '@/lib/hooks/useFeatures';
import { useStatusAnnouncements } from '@/lib/hooks/useStatusAnnouncements';
import { useStatusRefresh } from '@/lib/hooks/useStatusFeed';
import { RampList } from './RampList';

/** The Ramps tab. */
export function RampsScreen(): ReactNode {
  const { data: ramps, hasFailed } = useFeaturesOfType('ramp');
  const refreshStatuses = useStatusRefresh();
  useStatusAnnouncements(ramps ?? []);

  if (!ramps) {
    return (
      <ScrollScreen>
        <FeedFallback hasFailed={hasFailed} subject="ramps">
          <Placeholder height={104} />
          <Placeholder height={58} />
          <Placeholder height={78} />
          <PlaceholderRows rowCount={6} />
        </FeedFallback>
      </ScrollScreen>
    );
  }

  if (ramps.length === 0) {
    return (
      <ScrollScreen banner={<StatusOfflineBanner />} onRefresh={refreshStatuses}>
        <EmptyState
          icon="carOff"
          title="No ramps listed"
          message="The county lists no vehicle ramps right now. Pull down to check again."
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen banner={<StatusOfflineBanner />}>
      <RampList ramps={ramps} />
    </Screen>
  );
}
