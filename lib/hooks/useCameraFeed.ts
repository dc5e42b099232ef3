import { useIsFocused } from 'expo-router';
import type { Camera } from '@/lib/domain/models';
import { buildFeedQuery } from '@/lib/feeds/feedQueries';
import { type FeedResult, useFeed } from './useFeed';
import { useServices } from './useServices';

/** Reads the camera list, only while the calling screen is focused. */
export function useCameraFeed(): FeedResult<Camera[]> {
  const { feedClient } = useServices();
  const isFocused = useIsFocused();
  return useFeed({ ...buildFeedQuery(['cameras'], feedClient.getCameras), enabled: isFocused });
}
