import { act, screen } from '@testing-library/react-native';
import { SECOND_MS } from '@/constants/intervals';
import { buildCamera } from '@/dev/testing/builders';
import {
  getSnapshotUrls,
  launchLiveStream,
  setPlayerStatus,
} from '@/dev/testing/cameraInteractions';
import { activePlayers, getActivePlayer } from '@/dev/testing/fakeExpoVideo';
import { pressButton } from '@/dev/testing/interactions';
import { advanceTime, advanceToNextPoll, launchApp } from '@/dev/testing/launchApp';

const getHeading = (name: string) => screen.getByRole('heading', { name });

async function stallStream(durationMs: number) {
  act(() => getActivePlayer().setStatus('loading'));
  await advanceTime(durationMs);
}

async function launchFailedStream() {
  const device = await launchApp('/camera/north-jetty');
  await setPlayerStatus('error');
  return device;
}

describe('a failing stream', () => {
  test('a player error shows "Stream unavailable" over the snapshot', async () => {
    await launchFailedStream();
    expect(getHeading('Stream unavailable')).toBeOnTheScreen();
    expect(getSnapshotUrls()).toHaveLength(1);
  });

  test('the failure is announced once', async () => {
    const { announcements } = await launchFailedStream();
    await advanceToNextPoll();
    expect(announcements).toEqual(['Stream unavailable']);
  });

  test('a stream that never loads is unavailable after 10 s', async () => {
    await launchApp('/camera/north-jetty');
    await advanceTime(10 * SECOND_MS);
    expect(getHeading('Stream unavailable')).toBeOnTheScreen();
  });

  test('a stream that ends is unavailable', async () => {
    await launchLiveStream();
    act(() => getActivePlayer().endStream());
    expect(getHeading('Stream unavailable')).toBeOnTheScreen();
  });

  test('"Try again" plays the address from a new read of the list', async () => {
    const { feed } = await launchFailedStream();
    const streamUrl = 'http://localhost/moved.m3u8';
    feed.bodyOverrides.set('cameras', [buildCamera({ streamUrl })]);
    await pressButton('Try again');
    expect(getActivePlayer().source.uri).toBe(streamUrl);
  });

  test('"Try again" plays the known address when the list fails', async () => {
    const { feed } = await launchFailedStream();
    feed.faults.set('cameras', 'refusing');
    await pressButton('Try again');
    expect(getActivePlayer().source.uri).toContain('north-jetty');
  });
});

describe('a stall', () => {
  test('the Live label goes within 2 s', async () => {
    await launchLiveStream();
    await stallStream(2 * SECOND_MS);
    expect(screen.queryByText('Live')).toBeNull();
    expect(screen.getByText('Buffering')).toBeOnTheScreen();
  });

  test('the stream is unavailable after 10 s', async () => {
    await launchLiveStream();
    await stallStream(10 * SECOND_MS);
    expect(getHeading('Stream unavailable')).toBeOnTheScreen();
  });

  test('a recovery within 10 s cancels the timeout', async () => {
    await launchLiveStream();
    await stallStream(8 * SECOND_MS);
    await setPlayerStatus('readyToPlay');
    await advanceTime(10 * SECOND_MS);
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  test('hidden controls return', async () => {
    await launchLiveStream();
    await pressButton('Full screen');
    await pressButton('Hide controls');
    await stallStream(2 * SECOND_MS);
    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });
});

describe('without a stream to load', () => {
  test('a lost connection shows "Needs connection"', async () => {
    const { network } = await launchLiveStream();
    act(() => network.setConnected(false));
    expect(getHeading('Needs connection')).toBeOnTheScreen();
  });

  test('the stream resumes when the connection returns', async () => {
    const { network } = await launchLiveStream();
    act(() => network.setConnected(false));
    act(() => network.setConnected(true));
    await setPlayerStatus('readyToPlay');
    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  test('an offline camera says so and creates no player', async () => {
    await launchApp('/camera/dunlawton');
    expect(getHeading('Camera offline')).toBeOnTheScreen();
    expect(activePlayers.size).toBe(0);
  });

  test('a link to an unknown camera shows "Camera not found"', async () => {
    await launchApp('/camera/unknown-id');
    expect(getHeading('Camera not found')).toBeOnTheScreen();
  });
});
