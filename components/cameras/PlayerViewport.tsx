import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { OVERLAYS, RADII, SPACING } from '@/constants/theme';
import type { Camera } from '@/lib/domain/models';
import type { CameraPlayback } from '@/lib/hooks/useCameraPlayback';
import { usePalette } from '@/lib/hooks/usePalette';
import { CameraSnapshot } from './CameraSnapshot';
import { playerStyles } from './playerStyles';
import { StreamView } from './StreamView';

interface PlayerViewportProps {
  camera: Camera;
  playback: CameraPlayback;
  isMuted: boolean;
}

/** The video, covered by the snapshot until its first frame. The header's badge gives its status. */
export function PlayerViewport({ camera, playback, isMuted }: PlayerViewportProps): ReactNode {
  const palette = usePalette();
  const { status, connectionId, hasFrame, streamUrl, snapshotTimestampMs, dispatch } = playback;
  const isPaused = status === 'paused';

  return (
    <View aria-hidden style={styles.viewport}>
      {streamUrl !== undefined && (
        <StreamView
          key={connectionId}
          streamUrl={streamUrl}
          isPaused={isPaused}
          isMuted={isMuted}
          dispatch={dispatch}
        />
      )}
      {!hasFrame && (
        <View style={playerStyles.backdrop}>
          <CameraSnapshot
            snapshotUrl={camera.snapshotUrl}
            timestampMs={snapshotTimestampMs}
            contentFit="contain"
          />
        </View>
      )}
      {status !== 'live' && !isPaused && (
        <View style={styles.spinner}>
          <ActivityIndicator size="large" color={palette.onScrim} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  spinner: { padding: SPACING.md, borderRadius: RADII.round, backgroundColor: OVERLAYS.backdrop },
});
