import { SECOND_MS } from '@/constants/intervals';
import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import type { VideoPlayerStatus } from 'expo-video';
import { getActivePlayer } from './fakeExpoVideo';
import { advanceTime, launchApp } from './launchApp';
import type { TestDevice } from './testDevice';

/** Sets the active player's status, and waits for two time updates. */
export async function setPlayerStatus(status: VideoPlayerStatus): Promise<void> {
  act(() => getActivePlayer().setStatus(status));
  await advanceTime(SECOND_MS);
}

/** Launches the app with the North Jetty stream playing. */
export async function launchLiveStream(): Promise<TestDevice> {
  const device = await launchApp('/camera/north-jetty');
  await setPlayerStatus('readyToPlay');
  return device;
}

/** Returns the URL of each mounted snapshot, including those of unfocused screens. */
export function getSnapshotUrls(): string[] {
  return screen
    .UNSAFE_queryAllByType(Image)
    .map(({ props }) => String(props.source))
    .filter((source) => source.includes('/snapshot.'));
}
