import type { ReactNode } from 'react';
import { StatusOfflineBanner } from '@/components/status/StatusOfflineBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { FeedFallback } from '@/components/ui/FeedFallback';
import { Placeholder } from '@/components/ui/Placeholder';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useFeaturesOfType } from '@/lib/hooks/useFeatures';
import { useStatusAnnouncements } from '@/lib/hooks/useStatusAnnouncements';
import { useStatusRefresh } from '@/lib/hooks/useStatusFeed';
import { InletParkList } from './InletParkList';

/** The live status of the parks at the inlet. */
export function InletParksScreen(): ReactNode {
  const { data: parks, hasFailed } = useFeaturesOfType('inletPark');
  const refreshStatuses = useStatusRefresh();
  useStatusAnnouncements(parks ?? []);

  if (!parks) {
    return (
      <ScrollScreen>
        <FeedFallback hasFailed={hasFailed} subject="inlet parks">
          <Placeholder height={260} />
          <Placeholder height={260} />
        </FeedFallback>
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen banner={<StatusOfflineBanner />} onRefresh={refreshStatuses}>
      {parks.length > 0 ? (
        <InletParkList parks={parks} />
      ) : (
        <EmptyState
          icon="lighthouse"
          title="No inlet parks listed"
          message="The county lists no inlet parks right now. Pull down to check again."
        />
      )}
    </ScrollScreen>
  );
}
