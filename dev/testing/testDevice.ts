import { createHttpFeedClient } from '@/lib/feeds/httpFeedClient';
import type { PermissionState, Services } from '@/lib/services/services';
import { TEST_INSTANT } from './testInstant';
import { FakeDirections } from '../fakes/fakeDirections';
import { FakeLocationService, type FakeLocationState } from '../fakes/fakeLocationService';
import { FakeNetworkService } from '../fakes/fakeNetworkService';
import { FakeNotificationService } from '../fakes/fakeNotificationService';
import { FakeFeed } from '../feed/fakeFeed';
import { type Endpoint, ENDPOINTS, type Fault } from '../feed/faults';

export interface TestDeviceOptions {
  now?: string;
  location?: FakeLocationState;
  notifications?: PermissionState;
  isConnected?: boolean;
  faults?: Partial<Record<Endpoint, Fault>>;
  bodyOverrides?: Partial<Record<Endpoint, unknown>>;
}

export interface TestDevice {
  feed: FakeFeed;
  location: FakeLocationService;
  network: FakeNetworkService;
  notifications: FakeNotificationService;
  directions: FakeDirections;
  announcements: string[];
  services: Services;
}

/** Starts Jest's fake clock at `now`, and creates a device whose real HTTP client reads the fake feed. */
export function createTestDevice(options: TestDeviceOptions = {}): TestDevice {
  jest.useFakeTimers({ now: new Date(options.now ?? TEST_INSTANT) });
  const feed = new FakeFeed();
  for (const endpoint of ENDPOINTS) {
    const fault = options.faults?.[endpoint];
    const body = options.bodyOverrides?.[endpoint];
    if (fault) feed.faults.set(endpoint, fault);
    if (body !== undefined) feed.bodyOverrides.set(endpoint, body);
  }
  const location = new FakeLocationService(options.location);
  const network = new FakeNetworkService(options.isConnected);
  const notifications = new FakeNotificationService(options.notifications);
  const directions = new FakeDirections();
  const announcements: string[] = [];
  const fetchFromFeed = network.wrapFetch(async (url) => feed.app.request(url));

  const services: Services = {
    feedClient: createHttpFeedClient('http://localhost', fetchFromFeed),
    locationService: location,
    networkService: network,
    notificationService: notifications,
    // The Map tab mounts under every screen. Tests of the map use `launchMap` for the real canvas.
    MapCanvas: () => null,
    openDirections: directions.openDirections,
    announceMessage: (message) => announcements.push(message),
    openSystemSettings: jest.fn(async () => {}),
    shareMessage: jest.fn(async () => {}),
    focusView: jest.fn(),
    setSystemTheme: jest.fn(),
  };
  return { feed, location, network, notifications, directions, announcements, services };
}
