import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AlertSwitch } from '@/components/settings/AlertSwitch';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SheetScreen } from '@/components/ui/SheetScreen';
import { TextButton } from '@/components/ui/TextButton';
import type { Favourite, FavouriteEdits } from '@/lib/domain/favourites';
import { useDismissGuard } from '@/lib/hooks/useDismissGuard';
import { useSavedFeature } from '@/lib/hooks/useFavourites';
import { editFavourite } from '@/lib/stores/favouritesStore';
import { deleteWithUndo, WRITE_FAILURE_MESSAGE } from './favouriteActions';
import { MoveButtons } from './MoveButtons';
import { NoteField } from './NoteField';
import { UnsavedChangesPrompt } from './UnsavedChangesPrompt';

/** Edits the note and the alert, which Done stores. A move or a deletion is stored at once. */
export function FavouriteEditor({ favourite }: { favourite: Favourite }): ReactNode {
  const { control, formState, getValues, handleSubmit } = useForm<FavouriteEdits>({
    defaultValues: { note: favourite.note, alertOn: favourite.alertOn },
  });
  const { field: noteField } = useController({ control, name: 'note' });
  const { field: alertField } = useController({ control, name: 'alertOn' });
  const { isConfirming, resumeEditing, closeScreen } = useDismissGuard(formState.isDirty);
  const { isUnlisted } = useSavedFeature(favourite);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  async function trackWrite(write: Promise<boolean>, onSuccess?: () => void): Promise<void> {
    setHasWriteFailed(false);
    if (await write) onSuccess?.();
    else setHasWriteFailed(true);
  }

  const saveAndClose = handleSubmit(({ note, alertOn }) =>
    trackWrite(editFavourite(favourite.id, { note: note.trim(), alertOn }), closeScreen),
  );

  // Undo restores the form's values, so that it also recovers text that was never stored.
  const deleteAndClose = (): Promise<void> =>
    trackWrite(deleteWithUndo({ ...favourite, ...getValues() }), closeScreen);

  return (
    <SheetScreen
      title={favourite.featureName}
      leading={
        !isConfirming && <TextButton title="Cancel" textVariant="header" onPress={router.back} />
      }
      trailing={
        !isConfirming && <TextButton title="Done" textVariant="header" onPress={saveAndClose} />
      }
      errorMessage={hasWriteFailed ? WRITE_FAILURE_MESSAGE : undefined}
    >
      {isConfirming ? (
        <UnsavedChangesPrompt
          onSave={saveAndClose}
          onResume={resumeEditing}
          onDiscard={closeScreen}
        />
      ) : (
        <>
          <NoteField note={noteField.value} onChange={noteField.onChange} />
          {isUnlisted ? (
            <Notice
              icon="locationOff"
              title="No longer listed"
              message="The county doesn’t list this place now, so it has no status or alert. Your note stays."
            />
          ) : (
            <AlertSwitch
              scope="favourite"
              value={alertField.value}
              onChange={alertField.onChange}
            />
          )}
          <MoveButtons favourite={favourite} onWrite={trackWrite} />
          <Button
            variant="destructive"
            icon="delete"
            title="Delete from Saved"
            onPress={deleteAndClose}
          />
        </>
      )}
    </SheetScreen>
  );
}
