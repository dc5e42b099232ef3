import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type Dispatch, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import type { PlaybackAction } from '@/lib/domain/playback';
import { monitorPlayback } from '@/lib/services/monitorPlayback';

interface StreamViewProps {
  streamUrl: string;
  isPaused: boolean;
  isMuted: boolean;
  dispatch: Dispatch<PlaybackAction>;
}

function configureAudio(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
  // The iOS default, `doNotMix`, stops other apps' audio even while the stream is muted.
  player.audioMixingMode = 'auto';
}

/** One connection to a live stream, letterboxed in its parent. Unmounting releases the player. */
export function StreamView({ streamUrl, isPaused, isMuted, dispatch }: StreamViewProps): ReactNode {
  const player = useVideoPlayer({ uri: streamUrl, contentType: 'hls' });

  useEffect(() => configureAudio(player, isMuted), [player, isMuted]);

  useEffect(() => {
    if (!isPaused) return monitorPlayback(player, dispatch);
    player.pause();
  }, [player, isPaused, dispatch]);

  useEventListener(player, 'playToEnd', () => dispatch('fail'));

  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
