import { createDeviceServices } from '@/deviceServices';
import type { Services } from '@/lib/services/services';
import { DEFAULT_FEED_PORT } from './feed/feedPort';

/** The real device services, on the fake feed. @expo/metro-runtime sets `location` to Metro's URL. */
export function createPhoneServices(): Services {
  return createDeviceServices(`http://${location.hostname}:${DEFAULT_FEED_PORT}`);
}
