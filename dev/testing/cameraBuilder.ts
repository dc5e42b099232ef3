import type { Camera } from '@/lib/domain/models';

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
