import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FavouriteSheet } from '@/components/saved/FavouriteSheet';

export default function FavouriteRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FavouriteSheet key={id} favouriteId={id} />;
}
