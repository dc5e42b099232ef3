import { router } from 'expo-router';
import type { Favourite } from '@/lib/domain/favourites';
import { deleteFavourite, restoreFavourite } from '@/lib/stores/favouritesStore';
import { dismissToast, showToast } from '@/lib/stores/toastStore';

export const WRITE_FAILURE_MESSAGE = 'That change wasn’t saved. Your device may be out of space.';

export function openFavouriteEditor({ id }: Favourite): void {
  // On Android a toast would cover the editor's controls.
  dismissToast();
  router.navigate({ pathname: '/favourite/[id]', params: { id } });
}

/** Runs `write`, and offers a retry in a toast if it fails. On iOS a sheet would hide that toast. */
export async function writeOrOfferRetry(write: () => Promise<boolean>): Promise<void> {
  if (await write()) return;
  showToast({
    tone: 'error',
    message: WRITE_FAILURE_MESSAGE,
    action: { title: 'Try again', onPress: () => writeOrOfferRetry(write) },
  });
}

/** Deletes `favourite` and offers to restore it. Resolves to whether the deletion was stored. */
export async function deleteWithUndo(favourite: Favourite): Promise<boolean> {
  if (!(await deleteFavourite(favourite.id))) return false;
  showToast({
    tone: 'success',
    message: `Deleted ${favourite.featureName}${favourite.note === '' ? '' : ' and its note'}.`,
    // A note cannot be recreated with one tap, so its undo has no time limit.
    isPersistent: favourite.note !== '',
    action: { title: 'Undo', onPress: () => writeOrOfferRetry(() => restoreFavourite(favourite)) },
  });
  return true;
}
