import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { FIXTURE_FEATURES } from '@/dev/feed/countyState';
import {
  buildFavourites,
  FLAGLER,
  SMYRNA_DUNES,
  SUN_SPLASH,
} from '@/dev/testing/favouriteFixtures';
import formatOne from '@/dev/testing/fixtures/storage-format-1.json';
import {
  clearStorageFaults,
  injectStorageFault,
  readBackups,
  readStoredFavourites,
  seedFavourites,
} from '@/dev/testing/storageHelpers';
import { BACKUP_KEY_PREFIX, FAVOURITES_KEY } from '@/lib/storage/storageKeys';
import {
  addFavourite,
  hydrateFavourites,
  moveFavourite,
  useFavouritesStore,
} from './favouritesStore';

const SEEDS = [FLAGLER, SMYRNA_DUNES, SUN_SPLASH];
const FAVOURITES = buildFavourites(SEEDS);
const [NEW_FEATURE, OTHER_FEATURE] = FIXTURE_FEATURES;

async function hydrateFromJson(json: string) {
  await AsyncStorage.setItem(FAVOURITES_KEY, json);
  await hydrateFavourites();
  const { favourites, loadResult } = useFavouritesStore.getState();
  return { favourites, loadResult };
}

test('format 1 loads completely', async () => {
  const stored = formatOne[FAVOURITES_KEY];
  expect(await hydrateFromJson(JSON.stringify(stored))).toEqual({
    favourites: stored.favourites,
    loadResult: 'complete',
  });
});

test('a save before hydration loses no stored favourite', async () => {
  await seedFavourites(SEEDS);
  await addFavourite(NEW_FEATURE);
  expect(await readStoredFavourites()).toMatchObject([...SEEDS, { featureId: NEW_FEATURE.id }]);
});

test('concurrent saves are both stored', async () => {
  await Promise.all([addFavourite(NEW_FEATURE), addFavourite(OTHER_FEATURE)]);
  expect(await readStoredFavourites()).toHaveLength(2);
});

test('saving one feature twice stores it once', async () => {
  await Promise.all([addFavourite(NEW_FEATURE), addFavourite(NEW_FEATURE)]);
  expect(await readStoredFavourites()).toHaveLength(1);
});

test('a write over intact data makes no backup', async () => {
  await addFavourite(NEW_FEATURE);
  await addFavourite(OTHER_FEATURE);
  expect(await readBackups()).toEqual([]);
});

describe.each([
  ['invalid JSON', '{"version":1,"favour', []],
  ['one invalid item', JSON.stringify({ version: 1, favourites: [{}, ...FAVOURITES] }), FAVOURITES],
  [
    'a repeated id',
    JSON.stringify({ version: 1, favourites: [...FAVOURITES, FAVOURITES[0]] }),
    FAVOURITES,
  ],
  ['a newer format version', JSON.stringify({ version: 2, favourites: FAVOURITES }), FAVOURITES],
])('with %s', (_description, json, expectedFavourites) => {
  test('the valid items load', async () => {
    expect(await hydrateFromJson(json)).toEqual({
      favourites: expectedFavourites,
      loadResult: 'partial',
    });
  });

  test('a write keeps the raw value under a backup key', async () => {
    await hydrateFromJson(json);
    await addFavourite(NEW_FEATURE);
    expect(await readBackups()).toEqual([json]);
  });

  test('a failed backup prevents the write', async () => {
    await hydrateFromJson(json);
    injectStorageFault('setItem', BACKUP_KEY_PREFIX);
    expect(await addFavourite(NEW_FEATURE)).toBe(false);
    expect(await AsyncStorage.getItem(FAVOURITES_KEY)).toBe(json);
  });
});

test('nothing overwrites favourites that cannot be read', async () => {
  await seedFavourites(SEEDS);
  injectStorageFault('getItem', FAVOURITES_KEY);
  await hydrateFavourites();
  expect(await addFavourite(NEW_FEATURE)).toBe(false);
  clearStorageFaults();
  expect(await readStoredFavourites()).toEqual(FAVOURITES);
});

test('arbitrary JSON under the key loads, and survives the next write as a backup', async () => {
  await fc.assert(
    fc.asyncProperty(fc.json(), async (json) => {
      await AsyncStorage.clear();
      expect((await hydrateFromJson(json)).loadResult).toBe('partial');
      expect(await addFavourite(NEW_FEATURE)).toBe(true);
      expect(await readBackups()).toEqual([json]);
    }),
  );
});

test('arbitrary JSON among the items never loses a valid favourite', async () => {
  const itemsArbitrary = fc.array(fc.jsonValue()).chain((invalidItems) => {
    const items = [...invalidItems, ...FAVOURITES];
    return fc.shuffledSubarray(items, { minLength: items.length });
  });
  await fc.assert(
    fc.asyncProperty(fc.jsonValue(), itemsArbitrary, async (version, favourites) => {
      const state = await hydrateFromJson(JSON.stringify({ version, favourites }));
      await addFavourite(NEW_FEATURE);
      expect(state.favourites).toEqual(FAVOURITES);
      expect((await readStoredFavourites()).slice(0, -1)).toEqual(FAVOURITES);
    }),
  );
});

test('a move by any offset changes one index and keeps the others in order', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...FAVOURITES),
      fc.integer({ min: -4, max: 4 }),
      async (moved, offset) => {
        const expectedIds = FAVOURITES.map(({ id }) => id).filter((id) => id !== moved.id);
        expectedIds.splice(Math.max(0, moved.order + offset), 0, moved.id);
        await seedFavourites(SEEDS);
        await moveFavourite(moved.id, offset);
        await hydrateFavourites();
        expect(useFavouritesStore.getState().favourites.map(({ id }) => id)).toEqual(expectedIds);
      },
    ),
  );
});
