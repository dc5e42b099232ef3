import type { ReactNode } from 'react';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useFeatures } from '@/lib/hooks/useFeatures';
import { useStatusFeed } from '@/lib/hooks/useStatusFeed';

/** The offline banner of every screen that shows statuses. */
export function StatusOfflineBanner(): ReactNode {
  const statusFeed = useStatusFeed();
  const featureFeed = useFeatures();
  // Until the status feed has loaded, the statuses on screen are those of the feature feed.
  const sourceFeed = statusFeed.data ? statusFeed : featureFeed;
  return <OfflineBanner feed={{ ...sourceFeed, isOffline: statusFeed.isOffline }} />;
}
