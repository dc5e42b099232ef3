import { useShallow } from 'zustand/react/shallow';
import type { Favourite } from '@/lib/domain/favourites';
import { moveFavourite, useFavouritesStore } from '@/lib/stores/favouritesStore';
import { useServices } from './useServices';

interface ListPosition {
  /** "2 of 5". */
  positionText: string;
  canMoveUp: boolean;
  canMoveDown: boolean;
}

interface FavouriteOrder extends ListPosition {
  /** Moves the favourite and announces its position. Resolves to whether the move was stored. */
  moveByOffset(offset: number): Promise<boolean>;
}

function getListPosition(favourites: readonly Favourite[], favouriteId: string): ListPosition {
  const index = favourites.findIndex(({ id }) => id === favouriteId);
  return {
    positionText: `${index + 1} of ${favourites.length}`,
    canMoveUp: index > 0,
    canMoveDown: index >= 0 && index < favourites.length - 1,
  };
}

/** Supports Move up and Move down, the alternative to dragging. */
export function useFavouriteOrder({ id, featureName }: Favourite): FavouriteOrder {
  const { announceMessage } = useServices();
  const position = useFavouritesStore(
    useShallow(({ favourites }) => getListPosition(favourites, id)),
  );

  async function moveByOffset(offset: number): Promise<boolean> {
    if (!(await moveFavourite(id, offset))) return false;
    const { positionText } = getListPosition(useFavouritesStore.getState().favourites, id);
    announceMessage(`${featureName} is now ${positionText}`);
    return true;
  }

  return { ...position, moveByOffset };
}
