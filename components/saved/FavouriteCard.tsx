import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { FEATURE_TYPES } from '@/constants/featureTypes';
import { FLOATING_SHADOW, SPACING } from '@/constants/theme';
import type { Favourite } from '@/lib/domain/favourites';
import { joinLabelParts } from '@/lib/domain/text';
import { useSavedFeature } from '@/lib/hooks/useFavourites';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { usePalette } from '@/lib/hooks/usePalette';
import { deleteWithUndo, openFavouriteEditor, writeOrOfferRetry } from './favouriteActions';
import { FavouriteSummary } from './FavouriteSummary';
import { LiveFavouriteSummary } from './LiveFavouriteSummary';
import { NoteButton } from './NoteButton';

interface FavouriteCardProps {
  favourite: Favourite;
  isDragging: boolean;
  onDragStart(): void;
}

/** Short enough to seem immediate. Unlike `onPressIn`, a long press suppresses `onPress`. */
const HANDLE_DRAG_DELAY_MS = 50;

/** Aligns the note with the name, which follows the icon tile. */
const NOTE_INDENT = 66;

/** One favourite on Saved. Without its feature, it shows the stored name and type. */
export const FavouriteCard = memo(function FavouriteCard({
  favourite,
  isDragging,
  onDragStart,
}: FavouriteCardProps): ReactNode {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const { feature, isUnlisted } = useSavedFeature(favourite);
  const { featureName, featureType } = favourite;
  const storedSubtitle = isUnlisted ? 'No longer listed' : FEATURE_TYPES[featureType].label;
  const draggingStyle = { borderColor: palette.accent, boxShadow: FLOATING_SHADOW };

  return (
    <Card style={[styles.card, isDragging && draggingStyle]}>
      {feature ? (
        <LiveFavouriteSummary favourite={favourite} feature={feature} onLongPress={onDragStart} />
      ) : (
        <FavouriteSummary
          favourite={favourite}
          subtitle={storedSubtitle}
          isUnlisted={isUnlisted}
          label={joinLabelParts(featureName, storedSubtitle)}
          onPress={() => openFavouriteEditor(favourite)}
          onLongPress={onDragStart}
        />
      )}
      {isUnlisted && !isLargeText && (
        <IconButton
          icon="delete"
          color="closed"
          label={`Delete ${featureName}`}
          onPress={() => writeOrOfferRetry(() => deleteWithUndo(favourite))}
          style={styles.iconButton}
        />
      )}
      <IconButton
        icon="drag"
        color="secondary"
        label={`Reorder ${featureName}`}
        accessibilityHint="Opens Move up and Move down"
        delayLongPress={HANDLE_DRAG_DELAY_MS}
        onLongPress={onDragStart}
        onPress={() => openFavouriteEditor(favourite)}
        style={styles.iconButton}
      />
      <NoteButton favourite={favourite} style={[styles.note, !isLargeText && styles.indented]} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    marginBottom: SPACING.md,
  },
  iconButton: { marginTop: SPACING.sm },
  note: { width: '100%', paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  indented: { paddingLeft: NOTE_INDENT },
});
