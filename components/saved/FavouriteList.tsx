import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { playHaptic } from '@/components/ui/haptics';
import { useScrollProps } from '@/components/ui/useScrollProps';
import type { Favourite } from '@/lib/domain/favourites';
import { moveFavourite } from '@/lib/stores/favouritesStore';
import { writeOrOfferRetry } from './favouriteActions';
import { FavouriteCard } from './FavouriteCard';
import { FavouriteListHeader } from './FavouriteListHeader';

/** Exceeds the distance at which either platform starts a scroll, so that a swipe scrolls. */
const DRAG_ACTIVATION_DISTANCE = 16;

function renderFavourite({ item, isActive, drag }: RenderItemParams<Favourite>): ReactNode {
  return <FavouriteCard favourite={item} isDragging={isActive} onDragStart={drag} />;
}

/** The favourites, reordered by dragging. Pull to refresh would compete with a downward drag. */
export function FavouriteList({ favourites }: { favourites: Favourite[] }): ReactNode {
  const scrollProps = useScrollProps();
  // Holds a dropped card at its new index until the write ends.
  const [pendingFavourites, setPendingFavourites] = useState<Favourite[]>();

  async function storeOrder({ data, from, to }: DragEndParams<Favourite>): Promise<void> {
    const favourite = data[to];
    if (!favourite || from === to) return;
    setPendingFavourites(data);
    await writeOrOfferRetry(() => moveFavourite(favourite.id, to - from));
    setPendingFavourites(undefined);
  }

  return (
    <DraggableFlatList
      {...scrollProps}
      data={pendingFavourites ?? favourites}
      keyExtractor={({ id }) => id}
      renderItem={renderFavourite}
      ListHeaderComponent={FavouriteListHeader}
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragBegin={() => playHaptic('medium')}
      onPlaceholderIndexChange={() => playHaptic('light')}
      onDragEnd={storeOrder}
      containerStyle={styles.container}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
