import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FeatureScreen } from '@/components/feature/FeatureScreen';

export default function FeatureRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FeatureScreen featureId={id} />;
}
