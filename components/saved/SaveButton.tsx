import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import type { Feature } from '@/lib/domain/models';
import { useFavouriteOfFeature } from '@/lib/hooks/useFavourites';
import { addFavourite } from '@/lib/stores/favouritesStore';
import { showToast } from '@/lib/stores/toastStore';
import { deleteWithUndo, writeOrOfferRetry } from './favouriteActions';

/** The confirmation replaces any Undo toast of an earlier favourite of `feature`. */
async function addWithConfirmation(feature: Feature): Promise<boolean> {
  if (!(await addFavourite(feature))) return false;
  showToast({ tone: 'success', message: `Added ${feature.name} to Saved.` });
  return true;
}

/** Adds `feature` to Saved, or deletes it with an offer to undo. */
export function SaveButton({ feature }: { feature: Feature }): ReactNode {
  const favourite = useFavouriteOfFeature(feature.id);
  if (!favourite) {
    return (
      <Button
        icon="heartOutline"
        title="Save"
        onPress={() => writeOrOfferRetry(() => addWithConfirmation(feature))}
      />
    );
  }
  return (
    <Button
      icon="heart"
      title="Saved"
      accessibilityHint="Deletes this place from Saved"
      onPress={() => writeOrOfferRetry(() => deleteWithUndo(favourite))}
    />
  );
}
