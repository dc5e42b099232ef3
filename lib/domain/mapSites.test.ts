import { array, assert, nat, property, tuple } from 'fast-check';
import { FIXTURE_FEATURES } from '@/dev/feed/countyState';
import { getDistanceMeters } from './geometry';
import { groupIntoSites, SITE_RADIUS_METERS } from './mapSites';

const [PARK] = FIXTURE_FEATURES.filter(({ type }) => type === 'park');

/** Features in a square of about 100 m. */
const denseFeatures = array(tuple(nat(100), nat(100)), { maxLength: 30 }).map((offsets) =>
  offsets.map(([north, east], index) => ({
    ...PARK,
    id: String(index),
    lat: 29 + north / 1e5,
    lon: -81 + east / 1e5,
  })),
);

test('a ramp represents a site that it shares', () => {
  const ramp = { ...PARK, id: 'ramp', type: 'ramp' };
  expect(groupIntoSites([PARK, ramp]).map(({ features }) => features)).toEqual([[ramp, PARK]]);
});

test('every feature is in exactly one site', () => {
  assert(
    property(denseFeatures, (features) => {
      const ids = groupIntoSites(features).flatMap((site) => site.features.map(({ id }) => id));
      expect(ids.sort()).toEqual(features.map(({ id }) => id).sort());
    }),
  );
});

test('no two sites are within the site radius', () => {
  assert(
    property(denseFeatures, (features) =>
      groupIntoSites(features).every((site, index, sites) =>
        sites
          .slice(index + 1)
          .every((other) => getDistanceMeters(site, other) > SITE_RADIUS_METERS),
      ),
    ),
  );
});
