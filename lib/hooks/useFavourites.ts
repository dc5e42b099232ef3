import { useEffect } from 'react';
import type { Favourite } from '@/lib/domain/favourites';
import type { Feature } from '@/lib/domain/models';
import { syncFeatureFields, useFavouritesStore } from '@/lib/stores/favouritesStore';
import { useFeatures } from './useFeatures';
import { useLatchedValue } from './useLatchedValue';

export function useFavourites(): Favourite[] {
  return useFavouritesStore(({ favourites }) => favourites);
}

export function useFavouriteOfFeature(featureId: string): Favourite | undefined {
  return useFavouritesStore(({ favourites }) =>
    favourites.find((favourite) => favourite.featureId === featureId),
  );
}

/** Resolves the feature of `favourite`. It is unlisted only if the features have loaded without it. */
export function useSavedFeature({ featureId }: Favourite): {
  feature?: Feature;
  isUnlisted: boolean;
} {
  const { data: features } = useFeatures();
  const feature = features?.find(({ id }) => id === featureId);
  return { feature, isUnlisted: features !== undefined && !feature };
}

/**
 * Returns the features of `favourites` from the last list that loaded, so that a status change
 * is still reported while a cleared cache reloads.
 */
export function useSavedFeatures(favourites: readonly Favourite[]): Feature[] {
  const { data: loadedFeatures } = useFeatures();
  const features = useLatchedValue(loadedFeatures, loadedFeatures !== undefined) ?? [];
  const featureIds = new Set(favourites.map(({ featureId }) => featureId));
  return features.filter(({ id }) => featureIds.has(id));
}

/** Keeps the last known name and type of each favourite current. Mount it once. */
export function useFavouriteSync(): void {
  const { data: features } = useFeatures();
  useEffect(() => {
    if (features) syncFeatureFields(features);
  }, [features]);
}
