import { useIsFocused } from 'expo-router';
import { type Dispatch, useEffect, useReducer } from 'react';
import type { Camera } from '@/lib/domain/models';
import {
  INITIAL_PLAYBACK_STATE,
  type PlaybackAction,
  type PlaybackState,
  reducePlayback,
} from '@/lib/domain/playback';
import { useCameraFeed } from './useCameraFeed';
import { useIsConnected, useIsForeground } from './useDeviceState';
import type { FeedResult } from './useFeed';
import { useLatchedValue } from './useLatchedValue';
import { useSnapshotTimestamp } from './useSnapshotTimestamp';

export type PlaybackError = 'noConnection' | 'cameraOffline' | 'streamFailed';

export interface CameraPlayback extends PlaybackState {
  feed: FeedResult<Camera[]>;
  camera: Camera | undefined;
  snapshotTimestampMs: number | undefined;
  error: PlaybackError | undefined;
  /** The URL of the current connection. Absent when no player may exist. */
  streamUrl: string | undefined;
  dispatch: Dispatch<PlaybackAction>;
  /** Reads the camera list, in case the stream's URL changed, and then reconnects. */
  retryStream(): Promise<void>;
}

/** Owns the playback state of `cameraId`. A player exists only while its screen is visible. */
export function useCameraPlayback(cameraId: string): CameraPlayback {
  const feed = useCameraFeed();
  const snapshotTimestampMs = useSnapshotTimestamp(feed);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isConnected = useIsConnected();
  const [state, dispatch] = useReducer(reducePlayback, INITIAL_PLAYBACK_STATE);

  const camera = feed.data?.find(({ id }) => id === cameraId);
  const isConnecting = state.status === 'connecting';
  const canStream = isFocused && isForeground && isConnected && camera?.online === true;
  // A signed URL can change on every read of the list, which must not restart playback.
  const streamUrl = useLatchedValue(camera?.streamUrl, isConnecting);

  useEffect(() => {
    if (!canStream) dispatch('suspend');
  }, [canStream]);

  function getError(): PlaybackError | undefined {
    if (!isConnected) return 'noConnection';
    if (state.status === 'refreshing') return undefined;
    if (camera?.online === false) return 'cameraOffline';
    return state.status === 'failed' ? 'streamFailed' : undefined;
  }

  async function retryStream(): Promise<void> {
    dispatch('refresh');
    await feed.refresh();
    dispatch('connect');
  }

  return {
    ...state,
    feed,
    camera,
    snapshotTimestampMs,
    error: getError(),
    streamUrl: canStream && (isConnecting || state.hasFrame) ? streamUrl : undefined,
    dispatch,
    retryStream,
  };
}
