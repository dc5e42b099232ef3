import { type Favourite, getFeatureFields } from '@/lib/domain/favourites';
import { TEST_INSTANT } from './testInstant';
import { getFixtureFeature } from '../feed/countyState';

export type FavouriteSeed = Pick<Favourite, 'featureId'> & Partial<Favourite>;

export const FLAGLER = { featureId: 'NS-110' };
export const SMYRNA_DUNES = { featureId: 'smyrna-dunes-park' };
export const SUN_SPLASH = { featureId: 'sun-splash-park' };

/** Builds one favourite for each seed, in order, from the fake county's features. */
export function buildFavourites(seeds: readonly FavouriteSeed[]): Favourite[] {
  return seeds.map((seed, order) => {
    const feature = getFixtureFeature(seed.featureId);
    return {
      id: `00000000-0000-4000-8000-${String(order).padStart(12, '0')}`,
      ...getFeatureFields(feature),
      note: '',
      alertOn: false,
      order,
      createdAt: TEST_INSTANT,
      updatedAt: TEST_INSTANT,
      ...seed,
    };
  });
}

/** Builds the value of the favourites' storage key. */
export function buildStoredFavourites(seeds: readonly FavouriteSeed[]): unknown {
  return { version: 1, favourites: buildFavourites(seeds) };
}
