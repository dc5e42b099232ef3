import type { Camera, Feature, StatusItem } from '@/lib/domain/models';
import { TEST_INSTANT } from './testInstant';

export function buildFeature(overrides: Partial<Feature> = {}): Feature {
  return {
    id: 'ramp-1',
    type: 'ramp',
    name: 'Flagler Ave',
    town: 'New Smyrna Beach',
    lat: 29.03852,
    lon: -80.89453,
    amenities: [],
    description: '',
    ...overrides,
  };
}

export function buildStatusItem(overrides: Partial<StatusItem> = {}): StatusItem {
  return { featureId: 'ramp-1', status: 'open', updatedAt: TEST_INSTANT, ...overrides };
}

export function buildCamera(overrides: Partial<Camera> = {}): Camera {
  return {
    id: 'north-jetty',
    name: 'North Jetty',
    town: 'Ponce Inlet',
    streamUrl: 'http://localhost/live.m3u8',
    snapshotUrl: 'http://localhost/snapshot.webp',
    online: true,
    ...overrides,
  };
}
