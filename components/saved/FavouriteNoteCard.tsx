import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';
import { useFavouriteOfFeature } from '@/lib/hooks/useFavourites';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { NoteButton } from './NoteButton';

/** The user's note on Feature detail. Absent when the feature is not saved. */
export function FavouriteNoteCard({ featureId }: { featureId: string }): ReactNode {
  const favourite = useFavouriteOfFeature(featureId);
  const isLargeText = useIsLargeText();
  if (!favourite) return null;
  return (
    <Card>
      <NoteButton
        favourite={favourite}
        leading={!isLargeText && <Icon name="note" color="accent" />}
        style={styles.note}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: SPACING.md },
});
