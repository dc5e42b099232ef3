import { type ComponentType, createContext } from 'react';
import type { View } from 'react-native';
import type { ColorScheme } from '@/constants/theme';
import type { MapCamera } from '@/lib/domain/mapCamera';
import type { TravelMode } from '@/lib/domain/mapLinks';
import type { MapSite } from '@/lib/domain/mapSites';
import type { Coordinates } from '@/lib/domain/models';
import type { CountyFeedClient } from '@/lib/feeds/countyFeedClient';

type Unsubscribe = () => void;

export type PermissionState = 'granted' | 'denied' | 'undetermined';
export type LocationAccess = PermissionState | 'servicesOff';

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's permission prompt. */
  requestAccess(): Promise<LocationAccess>;
  watchPosition(listener: (position: Coordinates) => void): Unsubscribe;
}

export interface LocalNotification {
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface NotificationService {
  getPermission(): Promise<PermissionState>;
  /** Shows the system's permission prompt. */
  requestPermission(): Promise<PermissionState>;
  presentNotification(notification: LocalNotification): Promise<void>;
  /** The system delivers it with the app closed. Replaces a scheduled one with the same `id`. */
  scheduleNotification(id: string, timeMs: number, notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Reports the `path` of each tapped notification, including the one that launched the app. */
  watchTaps(listener: (path: string) => void): Unsubscribe;
}

export interface NetworkService {
  watchConnection(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface MapCanvasProps {
  /** A new array rebuilds the cluster index, as does a new `onFeaturePress`. */
  sites: readonly MapSite[];
  /** The map moves to each value that did not come from `onCameraChange`. */
  camera: MapCamera;
  /** The heights that controls cover. `camera` is centred in the area between them. */
  topInset: number;
  bottomInset: number;
  onCameraChange(camera: MapCamera): void;
  onFeaturePress(featureId: string): void;
  onClusterPress(sites: MapSite[]): void;
  onBackgroundPress(): void;
}

/** Everything outside the app. Each entry point supplies its own implementations. */
export interface Services {
  feedClient: CountyFeedClient;
  locationService: LocationService;
  notificationService: NotificationService;
  networkService: NetworkService;
  /** Fills its parent. Undefined in a build that cannot show a map. */
  MapCanvas?: ComponentType<MapCanvasProps>;
  /** Rejects when no maps app opens. */
  openDirections(lat: number, lon: number, mode: TravelMode): Promise<void>;
  openSystemSettings(): Promise<void>;
  shareMessage(message: string): Promise<void>;
  /** Speaks `message` when a screen reader is on. */
  announceMessage(message: string): void;
  /** Moves the screen reader's focus to `view`, which must be `accessible`. */
  focusView(view: View): void;
  /** Themes the system's own surfaces, such as the keyboard and the native tab bar. */
  setSystemTheme(theme: ColorScheme | 'auto'): void;
}

export const ServicesContext = createContext<Services | undefined>(undefined);
