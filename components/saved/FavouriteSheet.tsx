import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { useFavourites } from '@/lib/hooks/useFavourites';
import { FavouriteEditor } from './FavouriteEditor';

/** Resolves `favouriteId`, and shows its editor or says that it is not saved. */
export function FavouriteSheet({ favouriteId }: { favouriteId: string }): ReactNode {
  const currentFavourite = useFavourites().find(({ id }) => id === favouriteId);
  // Keeps the editor on screen while a deletion closes it.
  const [initialFavourite] = useState(currentFavourite);
  const favourite = currentFavourite ?? initialFavourite;
  if (favourite) return <FavouriteEditor favourite={favourite} />;

  return (
    <SheetScreen title="Saved place">
      <EmptyState
        icon="heartOutline"
        title="Not in Saved"
        message="This place may have been deleted from your list."
        action={{ title: 'Go back', onPress: router.back }}
      />
    </SheetScreen>
  );
}
