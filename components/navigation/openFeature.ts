import { router } from 'expo-router';
import { getFeaturePath } from '@/lib/domain/featurePath';

export function openFeature(featureId: string): void {
  router.navigate(getFeaturePath(featureId));
}
