import type { FeatureType } from '@/lib/domain/models';
import type { IconName } from './icons';

interface FeatureTypeDefinition {
  label: string;
  /** Replaces `label` in a list row, which also has to fit the town. */
  shortLabel: string;
  icon: IconName;
}

export const FEATURE_TYPES: Record<FeatureType, FeatureTypeDefinition> = {
  ramp: { label: 'Vehicle ramp', shortLabel: 'Ramp', icon: 'car' },
  park: { label: 'Beach park', shortLabel: 'Park', icon: 'park' },
  access: { label: 'Access point', shortLabel: 'Access', icon: 'walk' },
  lifeguard: { label: 'Lifeguard station', shortLabel: 'Lifeguard', icon: 'lifeguard' },
  restroom: { label: 'Restroom', shortLabel: 'Restroom', icon: 'restroom' },
  inletPark: { label: 'Inlet park', shortLabel: 'Inlet park', icon: 'lighthouse' },
};

/** The Map tab's type filters, in display order. `park` includes `inletPark`. */
export const FEATURE_CATEGORIES = ['ramp', 'park', 'lifeguard', 'restroom', 'access'] as const;

export type FeatureCategory = (typeof FEATURE_CATEGORIES)[number];

export const CATEGORY_TITLES: Record<FeatureCategory, string> = {
  ramp: 'Ramps',
  park: 'Parks',
  lifeguard: 'Lifeguards',
  restroom: 'Restrooms',
  access: 'Access points',
};

export function getCategory(featureType: FeatureType): FeatureCategory {
  return featureType === 'inletPark' ? 'park' : featureType;
}
