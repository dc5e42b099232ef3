import type { ReactNode } from 'react';
import { NotFoundState } from '@/components/navigation/NotFoundState';
import { FeedFallback } from '@/components/ui/FeedFallback';
import { Placeholder } from '@/components/ui/Placeholder';
import { useCameraPlayback } from '@/lib/hooks/useCameraPlayback';
import { LivePlayer } from './LivePlayer';
import { PlayerErrorState } from './PlayerErrorState';
import { PlayerMessageFrame } from './PlayerMessageFrame';

/** Resolves `cameraId`, and shows its stream or the reason why it cannot. */
export function PlayerContent({ cameraId }: { cameraId: string }): ReactNode {
  const playback = useCameraPlayback(cameraId);
  const { feed, camera, error } = playback;

  if (camera && error)
    return <PlayerErrorState camera={camera} error={error} playback={playback} />;
  if (camera) return <LivePlayer camera={camera} playback={playback} />;

  // A stale list may predate the camera, so it does not prove that the camera is missing.
  const isListCurrent = playback.snapshotTimestampMs !== undefined;
  return (
    <PlayerMessageFrame>
      {isListCurrent ? (
        <NotFoundState title="Camera not found" />
      ) : (
        <FeedFallback hasFailed={feed.isOffline} subject="this camera">
          <Placeholder height={220} />
        </FeedFallback>
      )}
    </PlayerMessageFrame>
  );
}
