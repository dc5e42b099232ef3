import { FEED_MAX_AGE_MS } from '@/constants/intervals';
import { ServicesContext } from '@/lib/services/services';
import { focusManager } from '@tanstack/react-query';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus, RefreshControl } from 'react-native';
import { resetStores } from './storeRegistry';
import { createTestDevice, type TestDevice } from './testDevice';
import { Emitter } from '../fakes/emitter';

/** React commits when an `act` scope ends, so each dependent step (hydrate, read, render) needs one. */
const FLUSH_PASS_COUNT = 4;

const appStateChanges = new Emitter<AppStateStatus>();

/** Advances the fake clock by `durationMs`, and completes the work that results. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let pass = 0; pass < FLUSH_PASS_COUNT; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export function advanceToNextPoll(): Promise<void> {
  return advanceTime(FEED_MAX_AGE_MS.statuses);
}

/** Renders the whole app at `path`, and waits for its first feed reads. */
export async function launchApp(
  path: string,
  device: TestDevice = createTestDevice(),
): Promise<TestDevice> {
  focusManager.setFocused(true);
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_event, listener) => ({ remove: appStateChanges.subscribe(listener) }));
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <ServicesContext value={device.services}>{children}</ServicesContext>
    ),
  });
  await advanceTime(0);
  return device;
}

/** Ends the app and starts it again. Only storage and the `device` survive. */
export async function relaunchApp(path: string, device: TestDevice): Promise<void> {
  await advanceTime(0);
  screen.unmount();
  resetStores();
  await launchApp(path, device);
}

export async function setAppState(appState: AppStateStatus): Promise<void> {
  act(() => appStateChanges.emit(appState));
  await advanceTime(0);
}

/** Pulls the most recently mounted list that supports pull to refresh. */
export async function pullToRefresh(): Promise<void> {
  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props.onRefresh());
  await advanceTime(0);
}
