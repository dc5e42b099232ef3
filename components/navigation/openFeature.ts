import { router } from 'expo-router';

export function openFeature(featureId: string): void {
  router.push({ pathname: '/feature/[id]', params: { id: featureId } });
}
