import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StatusOfflineBanner } from '@/components/status/StatusOfflineBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useSavedFeatures } from '@/lib/hooks/useFavourites';
import { useStatusAnnouncements } from '@/lib/hooks/useStatusAnnouncements';
import { hydrateFavourites, useFavouritesStore } from '@/lib/stores/favouritesStore';
import { FavouriteList } from './FavouriteList';
import { PartialLoadNotice } from './PartialLoadNotice';

/** The Saved tab. */
export function SavedScreen(): ReactNode {
  const { favourites, loadResult } = useFavouritesStore();
  useStatusAnnouncements(useSavedFeatures(favourites));

  if (loadResult === 'failed') {
    return (
      <ScrollScreen>
        <EmptyState
          icon="alert"
          title="Couldn’t open your saved places"
          message="Nothing has been deleted. Try again, or restart Shoreway."
          action={{ title: 'Try again', icon: 'refresh', onPress: hydrateFavourites }}
        />
      </ScrollScreen>
    );
  }

  if (favourites.length === 0) {
    return (
      <ScrollScreen>
        <PartialLoadNotice />
        <EmptyState
          icon="heartOutline"
          title="Nothing saved yet"
          message="Tap Save on any beach feature."
          action={{
            title: 'Open the map',
            icon: 'mapOutline',
            onPress: () => router.navigate('/'),
          }}
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen banner={<StatusOfflineBanner />}>
      <FavouriteList favourites={favourites} />
    </Screen>
  );
}
