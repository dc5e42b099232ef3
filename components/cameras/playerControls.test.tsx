import { act, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { openFeature } from '@/components/navigation/openFeature';
import { MINUTE_MS, SECOND_MS } from '@/constants/intervals';
import { buildCamera } from '@/dev/testing/builders';
import { getSnapshotUrls, launchLiveStream } from '@/dev/testing/cameraInteractions';
import { activePlayers, getActivePlayer } from '@/dev/testing/fakeExpoVideo';
import { pressButton } from '@/dev/testing/interactions';
import { advanceTime, advanceToNextPoll, launchApp, setAppState } from '@/dev/testing/launchApp';

const getOrientation = () =>
  screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.screenOrientation;

describe('connecting', () => {
  test('the snapshot shows, without the Live label, until frames advance', async () => {
    await launchApp('/camera/north-jetty');
    expect(getSnapshotUrls()).toEqual([expect.stringContaining('north-jetty')]);
    expect(screen.queryByText('Live')).toBeNull();
  });

  test('the Live label replaces the snapshot once frames advance', async () => {
    await launchLiveStream();
    expect(screen.getByText('Live')).toBeOnTheScreen();
    expect(getSnapshotUrls()).toEqual([]);
  });

  test('a jump to the live edge while loading is not playback', async () => {
    await launchApp('/camera/north-jetty');
    await advanceTime(SECOND_MS);
    getActivePlayer().currentTime = 30;
    await advanceTime(SECOND_MS);
    expect(screen.queryByText('Live')).toBeNull();
  });

  test('the stream loads as muted HLS that leaves other apps’ audio playing', async () => {
    await launchApp('/camera/north-jetty');
    expect(getActivePlayer()).toMatchObject({
      source: { contentType: 'hls' },
      muted: true,
      audioMixingMode: 'auto',
    });
  });

  test('a new address in the list does not restart a playing stream', async () => {
    const { feed } = await launchLiveStream();
    const player = getActivePlayer();
    feed.bodyOverrides.set('cameras', [
      buildCamera({ streamUrl: 'http://localhost/live.m3u8?token=2' }),
    ]);
    await advanceToNextPoll();
    expect(getActivePlayer()).toBe(player);
  });
});

describe('pausing', () => {
  test('a paused stream never times out', async () => {
    await launchLiveStream();
    await pressButton('Pause');
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('Pause before the first frame releases the player', async () => {
    await launchApp('/camera/north-jetty');
    await pressButton('Pause');
    expect(activePlayers.size).toBe(0);
  });

  test('Play reconnects, so that old video is never labelled Live', async () => {
    await launchLiveStream();
    const pausedPlayer = getActivePlayer();
    await pressButton('Pause');
    await pressButton('Play');
    expect(getActivePlayer()).not.toBe(pausedPlayer);
  });

  test('Unmute persists across a pause', async () => {
    await launchLiveStream();
    await pressButton('Unmute');
    await pressButton('Pause');
    await pressButton('Play');
    expect(getActivePlayer().muted).toBe(false);
  });

  test('a pause by the system offers Play', async () => {
    await launchLiveStream();
    act(() => getActivePlayer().pause());
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

describe('full screen', () => {
  test('"Full screen" rotates to landscape, and "Exit full screen" rotates back', async () => {
    await launchLiveStream();
    await pressButton('Full screen');
    expect(getOrientation()).toBe('landscape');
    await pressButton('Exit full screen');
    expect(getOrientation()).toBe('portrait_up');
  });

  test('a tap on the video hides the controls, and another shows them', async () => {
    await launchLiveStream();
    await pressButton('Full screen');
    await pressButton('Hide controls');
    expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
    await pressButton('Show controls');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test.each([
    ['Close', () => pressButton('Close')],
    ['the background', () => setAppState('background')],
    ['a screen that opens on top', () => act(async () => openFeature('NS-108'))],
  ])('%s releases the player', async (_cause, leavePlayer) => {
    await launchLiveStream();
    await leavePlayer();
    expect(activePlayers.size).toBe(0);
  });

  test('a stream that the system paused for the background reloads in the foreground', async () => {
    await launchLiveStream();
    act(() => getActivePlayer().pause());
    await setAppState('background');
    await setAppState('active');
    expect(getActivePlayer().status).toBe('loading');
  });

  test('a stream that the user paused stays paused in the foreground', async () => {
    await launchLiveStream();
    await pressButton('Pause');
    await setAppState('background');
    await setAppState('active');
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
});
