import {
  FEATURE_CATEGORIES,
  FEATURE_TYPES,
  type FeatureCategory,
  getCategory,
} from '@/constants/featureTypes';
import { AMENITIES, type AmenityKey, hasAmenity } from './amenities';
import { groupItems } from './collections';
import { searchAmenities, searchFeatures, type SearchIndex } from './featureSearch';
import type { Feature } from './models';
import { capitalizeText, joinDisplayParts } from './text';

export interface FeatureFilters {
  query: string;
  /** A feature must be in one of these. Never empty. */
  categories: readonly FeatureCategory[];
  /** A feature must have all of these. */
  amenityKeys: readonly AmenityKey[];
}

export interface FilterResult {
  matches: Feature[];
  /** The number of features that pass the query and amenity filters, selected or not. */
  countsByCategory: Map<FeatureCategory, number>;
}

export const DEFAULT_FILTERS: FeatureFilters = {
  query: '',
  categories: FEATURE_CATEGORIES,
  amenityKeys: [],
};

const MAX_SUBTITLE_AMENITY_COUNT = 3;

export function filterFeatures(index: SearchIndex, filters: FeatureFilters): FilterResult {
  const candidates = searchFeatures(index, filters.query).filter((feature) =>
    filters.amenityKeys.every((amenityKey) => hasAmenity(feature, amenityKey)),
  );
  const groups = groupItems(candidates, ({ type }) => getCategory(type));
  return {
    matches: candidates.filter(({ type }) => filters.categories.includes(getCategory(type))),
    countsByCategory: new Map([...groups].map(([category, group]) => [category, group.length])),
  };
}

function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function hasAllCategories({ categories }: FeatureFilters): boolean {
  return categories.length === FEATURE_CATEGORIES.length;
}

/** With all categories selected, selects `category` alone. Deselecting the last selects all. */
export function toggleCategory(filters: FeatureFilters, category: FeatureCategory): FeatureFilters {
  if (hasAllCategories(filters)) return { ...filters, categories: [category] };
  const categories = toggleItem(filters.categories, category);
  return { ...filters, categories: categories.length > 0 ? categories : FEATURE_CATEGORIES };
}

export function toggleAmenity(filters: FeatureFilters, amenityKey: AmenityKey): FeatureFilters {
  return { ...filters, amenityKeys: toggleItem(filters.amenityKeys, amenityKey) };
}

/** Returns the type and town or, when `filters` match an amenity, the amenities with it first. */
export function formatMatchSubtitle(feature: Feature, filters: FeatureFilters): string {
  const { type, town, amenities } = feature;
  const matchedAmenities = [
    ...searchAmenities(amenities, filters.query),
    ...amenities.filter((amenity) =>
      filters.amenityKeys.some((amenityKey) => AMENITIES[amenityKey].pattern.test(amenity)),
    ),
  ];
  if (matchedAmenities.length === 0) return joinDisplayParts(FEATURE_TYPES[type].shortLabel, town);
  const sortedAmenities = [...new Set([...matchedAmenities, ...amenities])];
  return joinDisplayParts(
    ...sortedAmenities.slice(0, MAX_SUBTITLE_AMENITY_COUNT).map(capitalizeText),
  );
}
