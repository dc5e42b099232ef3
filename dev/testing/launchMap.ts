import { MapCanvas } from '@/components/map/MapCanvas';
import { act, fireEvent, screen } from '@testing-library/react-native';
import MapView, { type Region } from 'react-native-maps';
import { advanceTime, launchApp } from './launchApp';
import { createTestDevice, type TestDevice } from './testDevice';
import { getFixtureFeature } from '../feed/countyState';

const FRAME_DURATION_MS = 17;
/** The span of a region in which no markers cluster. */
const STREET_SPAN_DEGREES = 0.002;

export function getNativeMap(): MapView {
  return screen.UNSAFE_getByType(MapView).instance;
}

/** Emits the native event after which a newly mounted map renders its markers. */
export async function emitMapReady(): Promise<void> {
  fireEvent(screen.UNSAFE_getByType('RNMapsMapView' as never), 'mapReady');
  await advanceTime(0);
}

function emitRegionChange(region: Region): void {
  getNativeMap().props.onRegionChangeComplete?.(region, {});
}

/** Launches the Map tab on the phone's `MapCanvas`. */
export async function launchMap(device: TestDevice = createTestDevice()): Promise<TestDevice> {
  // A native map reports the region that it shows, which is taller than the requested one.
  jest
    .spyOn(MapView.prototype, 'animateToRegion')
    .mockImplementation((region) =>
      emitRegionChange({ ...region, latitudeDelta: region.longitudeDelta }),
    );
  device.services.MapCanvas = MapCanvas;
  await launchApp('/', device);
  await emitMapReady();
  jest.mocked(MapView.prototype.animateToRegion).mockClear();
  return device;
}

/** Completes any pending camera move, and returns the region of the latest one. */
export async function completeCameraMove(): Promise<Region | undefined> {
  await advanceTime(FRAME_DURATION_MS);
  return jest.mocked(MapView.prototype.animateToRegion).mock.lastCall?.[0];
}

/** Simulates gestures that end at street level, centred on the fixture with `featureId`. */
export async function panToFeature(featureId: string): Promise<void> {
  const feature = getFixtureFeature(featureId);
  act(() =>
    emitRegionChange({
      latitude: feature.lat,
      longitude: feature.lon,
      latitudeDelta: STREET_SPAN_DEGREES,
      longitudeDelta: STREET_SPAN_DEGREES,
    }),
  );
  await advanceTime(0);
}

export async function pressMarker(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }), { stopPropagation: jest.fn() });
  await advanceTime(0);
}
