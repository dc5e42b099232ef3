import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import {
  copyFeatureFields,
  type Favourite,
  type FavouriteEdits,
  getFeatureFields,
  insertFavourite,
  omitFavourite,
  renumberFavourites,
  shiftFavourite,
} from '@/lib/domain/favourites';
import type { Feature } from '@/lib/domain/models';
import { FAVOURITES_FORMAT } from '@/lib/storage/favouritesFormat';
import { appendToLog } from '@/lib/storage/localLog';
import { readUserData, updateUserData } from '@/lib/storage/userData';

interface FavouritesState {
  /** What storage holds, in the user's order. The `order` of each favourite is its index. */
  favourites: Favourite[];
  loadResult: 'complete' | 'partial' | 'failed';
  /** The favourites deleted since launch, newest first. */
  deletedFavourites: Favourite[];
}

export const useFavouritesStore = create<FavouritesState>(() => ({
  favourites: [],
  deletedFavourites: [],
  loadResult: 'complete',
}));

export async function hydrateFavourites(): Promise<void> {
  try {
    const { value: favourites, isIntact } = await readUserData(FAVOURITES_FORMAT);
    useFavouritesStore.setState({ favourites, loadResult: isIntact ? 'complete' : 'partial' });
  } catch (error) {
    appendToLog([`Failed to read favourites: ${String(error)}`]);
    useFavouritesStore.setState({ loadResult: 'failed' });
  }
}

/** Updates storage and then the store. Like each action below, resolves to whether it succeeded. */
async function writeFavourites(
  updateList: (favourites: Favourite[]) => readonly Favourite[],
): Promise<boolean> {
  try {
    const storedFavourites = await updateUserData(FAVOURITES_FORMAT, (favourites) =>
      renumberFavourites(updateList(favourites)),
    );
    useFavouritesStore.setState(({ favourites }) => ({
      favourites: replaceEqualDeep(favourites, storedFavourites),
      loadResult: 'complete',
    }));
    return true;
  } catch (error) {
    appendToLog([`Failed to write favourites: ${String(error)}`]);
    return false;
  }
}

/**
 * Appends a favourite for `feature`, unless it has one. One deleted since launch is restored
 * instead, so that a double tap on the toggle loses no note.
 */
export function addFavourite(feature: Feature): Promise<boolean> {
  const now = new Date().toISOString();
  const { deletedFavourites } = useFavouritesStore.getState();
  const deleted = deletedFavourites.find(({ featureId }) => featureId === feature.id);
  return writeFavourites((favourites) => {
    if (favourites.some(({ featureId }) => featureId === feature.id)) return favourites;
    if (deleted) return insertFavourite(favourites, deleted, deleted.order);
    return favourites.concat({
      id: randomUUID(),
      ...getFeatureFields(feature),
      note: '',
      alertOn: false,
      order: favourites.length,
      createdAt: now,
      updatedAt: now,
    });
  });
}

export function editFavourite(favouriteId: string, edits: FavouriteEdits): Promise<boolean> {
  const updatedAt = new Date().toISOString();
  return writeFavourites((favourites) =>
    favourites.map((favourite) =>
      favourite.id === favouriteId ? { ...favourite, ...edits, updatedAt } : favourite,
    ),
  );
}

export function moveFavourite(favouriteId: string, offset: number): Promise<boolean> {
  return writeFavourites((favourites) => shiftFavourite(favourites, favouriteId, offset));
}

export function deleteFavourite(favouriteId: string): Promise<boolean> {
  useFavouritesStore.setState(({ favourites, deletedFavourites }) => ({
    deletedFavourites: [...favourites.filter(({ id }) => id === favouriteId), ...deletedFavourites],
  }));
  return writeFavourites((favourites) => omitFavourite(favourites, favouriteId));
}

/** Returns a deleted `favourite` to its index, replacing any newer one for the same feature. */
export function restoreFavourite(favourite: Favourite): Promise<boolean> {
  return writeFavourites((favourites) => {
    const others = favourites.filter(({ featureId }) => featureId !== favourite.featureId);
    return insertFavourite(others, favourite, favourite.order);
  });
}

/** Stores the name and type of any saved feature that the county has renamed or reclassified. */
export function syncFeatureFields(features: readonly Feature[]): void {
  const { favourites, loadResult } = useFavouritesStore.getState();
  const hasChanges = copyFeatureFields(favourites, features).some(
    (favourite, index) => favourite !== favourites[index],
  );
  if (hasChanges && loadResult === 'complete') {
    void writeFavourites((storedFavourites) => copyFeatureFields(storedFavourites, features));
  }
}
