import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { FeedFallback } from '@/components/ui/FeedFallback';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useCameraFeed } from '@/lib/hooks/useCameraFeed';
import { useSnapshotTimestamp } from '@/lib/hooks/useSnapshotTimestamp';
import { CameraGrid } from './CameraGrid';
import { CameraGridPlaceholder } from './CameraGridPlaceholder';

/** The Cameras tab. It shows only the present, so a failed or stale read hides the cached list. */
export function CameraGridScreen(): ReactNode {
  const feed = useCameraFeed();
  const snapshotTimestampMs = useSnapshotTimestamp(feed);
  const isFocused = useIsFocused();
  const { data: cameras, isOffline, refresh } = feed;

  if (!cameras || isOffline || snapshotTimestampMs === undefined) {
    return (
      <ScrollScreen>
        <FeedFallback hasFailed={isOffline} subject="the cameras">
          {/* An unfocused tab never loads, so its placeholders would animate indefinitely. */}
          {isFocused && <CameraGridPlaceholder />}
        </FeedFallback>
      </ScrollScreen>
    );
  }

  if (cameras.length === 0) {
    return (
      <ScrollScreen onRefresh={refresh}>
        <EmptyState
          icon="cameraOff"
          title="No cameras listed"
          message="The county lists no beach cameras right now. Pull down to check again."
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen>
      <CameraGrid cameras={cameras} snapshotTimestampMs={snapshotTimestampMs} onRefresh={refresh} />
    </Screen>
  );
}
