import { type ReactNode, useEffect } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/constants/icons';
import type { Camera } from '@/lib/domain/models';
import type { CameraPlayback, PlaybackError } from '@/lib/hooks/useCameraPlayback';
import { useServices } from '@/lib/hooks/useServices';
import { CameraSnapshot } from './CameraSnapshot';
import { PlayerMessageFrame } from './PlayerMessageFrame';

interface PlayerErrorStateProps {
  camera: Camera;
  error: PlaybackError;
  playback: CameraPlayback;
}

const ERROR_CONTENT: Record<PlaybackError, { icon: IconName; title: string; message: string }> = {
  noConnection: {
    icon: 'wifiOff',
    title: 'Needs connection',
    message: 'Connect to the internet to watch this camera.',
  },
  cameraOffline: {
    icon: 'cameraOff',
    title: 'Camera offline',
    message: 'This camera is off for now. Check back later.',
  },
  streamFailed: {
    icon: 'cameraOff',
    title: 'Stream unavailable',
    message: 'This camera isn’t sending video right now.',
  },
};

/** Keeps a contrast of 4.5:1 for secondary text over a white pixel of the snapshot. */
const SNAPSHOT_OPACITY = 0.25;

/** Shows and announces why the stream cannot play, over the dimmed snapshot. */
export function PlayerErrorState({ camera, error, playback }: PlayerErrorStateProps): ReactNode {
  const { announceMessage } = useServices();
  const content = ERROR_CONTENT[error];

  useEffect(() => {
    announceMessage(content.title);
  }, [announceMessage, content]);

  return (
    <>
      <CameraSnapshot
        snapshotUrl={camera.snapshotUrl}
        timestampMs={playback.snapshotTimestampMs}
        opacity={SNAPSHOT_OPACITY}
      />
      <PlayerMessageFrame camera={camera}>
        <EmptyState
          {...content}
          action={{ title: 'Try again', icon: 'refresh', onPress: playback.retryStream }}
        />
      </PlayerMessageFrame>
    </>
  );
}
