import { buildFeature } from '@/dev/testing/builders';
import { findTownCamera, isParkWithParking } from './nearby';

test.each([
  ['parking', true],
  ['Parking', true],
  ['free parking', true],
  ['no parking', false],
])('a park with the amenity "%s" has parking: %s', (amenity, expected) => {
  expect(isParkWithParking(buildFeature({ type: 'park', amenities: [amenity] }))).toBe(expected);
});

test('a town’s online camera is preferred to its offline one', () => {
  const cameras = [
    { id: 'elsewhere', town: 'Ormond Beach', online: true },
    { id: 'offline', town: 'Ponce Inlet', online: false },
    { id: 'online', town: 'Ponce Inlet', online: true },
  ];
  expect(findTownCamera(cameras, 'Ponce Inlet').id).toBe('online');
});
