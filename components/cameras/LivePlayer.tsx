import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DotBadge } from '@/components/ui/DotBadge';
import { Touchable } from '@/components/ui/Touchable';
import type { Camera } from '@/lib/domain/models';
import type { PlaybackStatus } from '@/lib/domain/playback';
import type { CameraPlayback } from '@/lib/hooks/useCameraPlayback';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { PlayerViewport } from './PlayerViewport';
import { useExpandedLayout } from './useExpandedLayout';

interface LivePlayerProps {
  camera: Camera;
  playback: CameraPlayback;
}

const STATUS_LABELS: Record<PlaybackStatus, string> = {
  refreshing: 'Loading',
  connecting: 'Loading',
  live: 'Live',
  buffering: 'Buffering',
  paused: 'Paused',
  failed: 'Unavailable',
};

/** The video between its header and controls. Expanded, it fills the window and a tap hides them. */
export function LivePlayer({ camera, playback }: LivePlayerProps): ReactNode {
  const { isExpanded, toggleExpanded } = useExpandedLayout();
  const [isMuted, setIsMuted] = useState(true);
  const [isOverlayDismissed, setIsOverlayDismissed] = useState(false);
  const isLive = playback.status === 'live';
  // The status badge must be visible whenever the video is not live.
  const canHideOverlay = isExpanded && isLive;
  const isOverlayVisible = !canHideOverlay || !isOverlayDismissed;

  return (
    <SafeAreaView style={styles.player}>
      {isOverlayVisible && (
        <View style={styles.header}>
          <PlayerHeader
            camera={camera}
            isFloating={isExpanded}
            badge={
              <DotBadge
                text={STATUS_LABELS[playback.status]}
                dotColor={isLive ? 'closed' : 'unknown'}
              />
            }
          />
        </View>
      )}
      <View style={isExpanded ? StyleSheet.absoluteFill : styles.inlineViewport}>
        <PlayerViewport camera={camera} playback={playback} isMuted={isMuted} />
        {canHideOverlay && (
          <Touchable
            label={isOverlayVisible ? 'Hide controls' : 'Show controls'}
            onPress={() => setIsOverlayDismissed(isOverlayVisible)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      {isOverlayVisible && (
        <PlayerControls
          playback={playback}
          isMuted={isMuted}
          isExpanded={isExpanded}
          onToggleMuted={() => setIsMuted(!isMuted)}
          onToggleExpanded={toggleExpanded}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, justifyContent: 'space-between' },
  header: { zIndex: 1 },
  inlineViewport: { flex: 1 },
});
