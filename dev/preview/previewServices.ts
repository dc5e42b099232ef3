import { buildGoogleDirectionsUrl } from '@/lib/domain/mapLinks';
import { createHttpFeedClient } from '@/lib/feeds/httpFeedClient';
import type { Services } from '@/lib/services/services';
import { simulateFontScale } from './fontScale';
import { PreviewMapCanvas } from './map/PreviewMapCanvas';
import { simulatePhoneWidth } from './phoneWidth';
import { readPreviewOptions } from './previewOptions';
import { createAnnouncer, focusView } from './screenReader';
import { showSystemBanner } from './systemBanner';
import { FakeDirections } from '../fakes/fakeDirections';
import { FakeLocationService } from '../fakes/fakeLocationService';
import { FakeNetworkService } from '../fakes/fakeNetworkService';
import { FakeNotificationService } from '../fakes/fakeNotificationService';

/** Assembles the browser's stand-ins for a phone's services. */
export function createPreviewServices(): Services {
  const options = readPreviewOptions();
  simulatePhoneWidth();
  simulateFontScale(options.fontScale);

  const networkService = new FakeNetworkService(options.network === 'online');
  const directions = new FakeDirections();
  directions.hasMapsApp = options.mapsApp === 'installed';
  const notificationService = new FakeNotificationService(options.notifications);
  notificationService.deliveries.subscribe((notification) =>
    showSystemBanner(notification, () => notificationService.tapNotification(notification)),
  );

  return {
    feedClient: createHttpFeedClient(
      `http://${location.hostname}:${options.feedPort}`,
      networkService.wrapFetch(fetch),
    ),
    locationService: new FakeLocationService(options.location),
    notificationService,
    networkService,
    MapCanvas: options.mapKey === 'present' ? PreviewMapCanvas : undefined,
    openDirections: async (lat, lon, mode) => {
      await directions.openDirections(lat, lon, mode);
      window.open(buildGoogleDirectionsUrl({ lat, lon }, mode), '_blank', 'noopener');
    },
    openSystemSettings: async () =>
      showSystemBanner({
        title: 'System settings',
        body: 'A phone opens Shoreway’s settings here.',
      }),
    shareMessage: async (body) => showSystemBanner({ title: 'Share sheet', body }),
    announceMessage: createAnnouncer(),
    focusView,
    setSystemTheme: (theme) => {
      document.documentElement.style.colorScheme = theme === 'auto' ? 'light dark' : theme;
    },
  };
}
