import type { FeatureType } from '@/lib/domain/models';
import type { IconName } from './icons';

interface FeatureTypeDefinition {
  label: string;
  icon: IconName;
}

export const FEATURE_TYPES: Record<FeatureType, FeatureTypeDefinition> = {
  ramp: { label: 'Vehicle ramp', icon: 'car' },
  park: { label: 'Beach park', icon: 'park' },
  access: { label: 'Access point', icon: 'walk' },
  lifeguard: { label: 'Lifeguard station', icon: 'lifeguard' },
  restroom: { label: 'Restroom', icon: 'restroom' },
  inletPark: { label: 'Inlet park', icon: 'lighthouse' },
};
