import type { VideoPlayer } from 'expo-video';
import { STREAM_STALL_THRESHOLD_MS, STREAM_TIMEOUT_MS } from '@/constants/intervals';
import type { PlaybackAction } from '@/lib/domain/playback';

const TIME_UPDATE_INTERVAL_SECONDS = 0.5;

/**
 * Starts `player` once it is ready, and reports its progress, stalls and failure to `dispatch`.
 * The timers are required: expo-video has no stall event, and iOS can load a bad stream for ever.
 * Returns the function that stops monitoring.
 */
export function monitorPlayback(
  player: VideoPlayer,
  dispatch: (action: PlaybackAction) => void,
): () => void {
  let previousTimeSeconds = Infinity;
  let failureTimer = setTimeout(() => dispatch('fail'), STREAM_TIMEOUT_MS);
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function clearTimers(): void {
    clearTimeout(failureTimer);
    clearTimeout(stallTimer);
  }

  function reportStall(): void {
    stallTimer = undefined;
    dispatch('stall');
  }

  function recordProgress(): void {
    if (stallTimer === undefined) dispatch('progress');
    clearTimers();
    failureTimer = setTimeout(() => dispatch('fail'), STREAM_TIMEOUT_MS);
    stallTimer = setTimeout(reportStall, STREAM_STALL_THRESHOLD_MS);
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay') player.play();
      if (status === 'error') dispatch('fail');
    }),
    player.addListener('timeUpdate', ({ currentTime }) => {
      // The time also changes without playback: it jumps to the live edge while loading, and on
      // Android it decreases as the live window slides.
      if (currentTime > previousTimeSeconds && player.status === 'readyToPlay') recordProgress();
      previousTimeSeconds = currentTime;
    }),
    player.addListener('playingChange', ({ isPlaying }) => {
      // The system pauses a ready player for a phone call or disconnected headphones.
      // `player.playing` excludes a stall that ended before this event was delivered.
      if (!isPlaying && !player.playing && player.status === 'readyToPlay') dispatch('interrupt');
    }),
  ];
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  if (player.status === 'readyToPlay') player.play();

  return () => {
    clearTimers();
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
