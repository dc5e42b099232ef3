import { array, assert, constantFrom, property } from 'fast-check';
import { FEATURE_CATEGORIES } from '@/constants/featureTypes';
import { FIXTURE_FEATURES } from '@/dev/feed/countyState';
import {
  DEFAULT_FILTERS,
  filterFeatures,
  formatMatchSubtitle,
  toggleCategory,
} from './featureFilters';
import { buildSearchIndex } from './featureSearch';

const RAMP = FIXTURE_FEATURES.find(({ id }) => id === 'NS-110');

const applyFilters = (filters, features = FIXTURE_FEATURES) =>
  filterFeatures(buildSearchIndex(features), { ...DEFAULT_FILTERS, ...filters });
const applyToggles = (categories) => categories.reduce(toggleCategory, DEFAULT_FILTERS).categories;

describe('toggleCategory', () => {
  test('the first toggle selects one category alone', () => {
    expect(applyToggles(['park'])).toEqual(['park']);
  });

  test('a second category is added to the first', () => {
    expect(applyToggles(['park', 'ramp'])).toEqual(['park', 'ramp']);
  });

  test('deselecting the last category selects all', () => {
    expect(applyToggles(['park', 'park'])).toEqual(FEATURE_CATEGORIES);
  });

  test('no sequence of toggles selects nothing', () => {
    assert(
      property(
        array(constantFrom(...FEATURE_CATEGORIES)),
        (categories) => applyToggles(categories).length > 0,
      ),
    );
  });
});

describe('filterFeatures', () => {
  test('the park category includes inlet parks', () => {
    const types = applyFilters({ categories: ['park'] }).matches.map(({ type }) => type);
    expect(new Set(types)).toEqual(new Set(['park', 'inletPark']));
  });

  test('a match has every selected amenity', () => {
    const expectedFeature = { ...RAMP, amenities: ['Free parking', 'showers'] };
    const features = [expectedFeature, { ...RAMP, amenities: ['no parking', 'showers'] }];
    const { matches } = applyFilters({ amenityKeys: ['parking', 'showers'] }, features);
    expect(matches).toEqual([expectedFeature]);
  });

  test('a deselected category keeps its count', () => {
    expect(applyFilters({ categories: ['park'] }).countsByCategory.get('ramp')).toBe(27);
  });
});

test.each([
  [{}, 'Ramp · New Smyrna Beach'],
  [{ query: 'flagler' }, 'Ramp · New Smyrna Beach'],
  [{ query: 'shower' }, 'Showers · Parking · ADA access'],
  [{ amenityKeys: ['ada'] }, 'ADA access · Parking · Showers'],
])('with filters %j, the subtitle is "%s"', (filters, expectedSubtitle) => {
  expect(formatMatchSubtitle(RAMP, { ...DEFAULT_FILTERS, ...filters })).toBe(expectedSubtitle);
});
