import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

/** Says that a link leads nowhere, and offers a way back. */
export function NotFoundState({ title }: { title: string }): ReactNode {
  return (
    <EmptyState
      icon="locationOff"
      title={title}
      message="The link may be old, or the county no longer lists it."
      action={{ title: 'Open the map', icon: 'mapOutline', onPress: () => router.dismissTo('/') }}
    />
  );
}
