import { z } from 'zod';
import { type Feature, featureSchema, instantSchema } from './models';

export const favouriteSchema = z.object({
  id: z.uuid(),
  featureId: featureSchema.shape.id,
  /** The feature's last known name and type, shown when the feature is not available. */
  featureName: featureSchema.shape.name,
  featureType: featureSchema.shape.type,
  note: z.string(),
  alertOn: z.boolean(),
  order: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Favourite = z.infer<typeof favouriteSchema>;

/** The fields that the editor changes. */
export type FavouriteEdits = Pick<Favourite, 'note' | 'alertOn'>;

export function getFeatureFields({
  id,
  name,
  type,
}: Feature): Pick<Favourite, 'featureId' | 'featureName' | 'featureType'> {
  return { featureId: id, featureName: name, featureType: type };
}

/** Sets the `order` of each favourite to its index. */
export function renumberFavourites(favourites: readonly Favourite[]): Favourite[] {
  return favourites.map((favourite, order) => ({ ...favourite, order }));
}

/** Inserts `favourite` at `index`, which is clamped to the list. */
export function insertFavourite(
  favourites: readonly Favourite[],
  favourite: Favourite,
  index: number,
): Favourite[] {
  const splitIndex = Math.max(0, index);
  return [...favourites.slice(0, splitIndex), favourite, ...favourites.slice(splitIndex)];
}

export function omitFavourite(favourites: readonly Favourite[], favouriteId: string): Favourite[] {
  return favourites.filter(({ id }) => id !== favouriteId);
}

/** Adds `offset` to the index of one favourite, stopping at the ends of the list. */
export function shiftFavourite(
  favourites: readonly Favourite[],
  favouriteId: string,
  offset: number,
): readonly Favourite[] {
  const index = favourites.findIndex(({ id }) => id === favouriteId);
  const favourite = favourites[index];
  if (!favourite) return favourites;
  return insertFavourite(omitFavourite(favourites, favouriteId), favourite, index + offset);
}

/** Copies the current name and type from `features`. An unchanged favourite keeps its identity. */
export function copyFeatureFields(
  favourites: readonly Favourite[],
  features: readonly Feature[],
): Favourite[] {
  return favourites.map((favourite) => {
    const feature = features.find(({ id }) => id === favourite.featureId);
    const hasChanged =
      feature && (feature.name !== favourite.featureName || feature.type !== favourite.featureType);
    return hasChanged ? { ...favourite, ...getFeatureFields(feature) } : favourite;
  });
}
