import { FEATURE_TYPES } from '@/constants/featureTypes';
import type { Feature, FeatureType } from './models';
import { formatQuantity, joinLabelParts } from './text';

/** Counts the types that are present in `features`, in the order of `FEATURE_TYPES`. */
export function countTypes(features: readonly Feature[]): { type: FeatureType; count: number }[] {
  return (Object.keys(FEATURE_TYPES) as FeatureType[])
    .map((type) => ({ type, count: features.filter((feature) => feature.type === type).length }))
    .filter(({ count }) => count > 0);
}

/** Returns "3 places: 2 vehicle ramps, 1 restroom". */
export function formatClusterLabel(features: readonly Feature[]): string {
  const typeCounts = countTypes(features).map(({ type, count }) =>
    formatQuantity(count, FEATURE_TYPES[type].label.toLowerCase()),
  );
  return `${formatQuantity(features.length, 'place')}: ${joinLabelParts(...typeCounts)}`;
}
