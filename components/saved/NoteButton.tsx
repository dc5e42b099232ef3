import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { Favourite } from '@/lib/domain/favourites';
import { joinLabelParts } from '@/lib/domain/text';
import { useSavedFeature } from '@/lib/hooks/useFavourites';
import { useAlertBlocker } from '@/lib/hooks/useStatusAlerts';
import { openFavouriteEditor } from './favouriteActions';

interface NoteButtonProps {
  favourite: Favourite;
  leading?: ReactNode;
  style: StyleProp<ViewStyle>;
}

const ACTIVE_ALERT = { icon: 'bell', text: 'Alert on', color: 'accent' } as const;
const PAUSED_ALERT = { icon: 'bellOff', text: 'Alert paused. Tap to fix.' } as const;

/** Shows the note and the alert of `favourite`, and opens its editor. */
export function NoteButton({ favourite, leading, style }: NoteButtonProps): ReactNode {
  const { note, alertOn, featureName } = favourite;
  const { isUnlisted } = useSavedFeature(favourite);
  const alert = useAlertBlocker() ? PAUSED_ALERT : ACTIVE_ALERT;
  const hasAlert = alertOn && !isUnlisted;
  const noteText = note || (alertOn || isUnlisted ? 'Add a note' : 'Add a note or an alert');

  return (
    <Touchable
      label={joinLabelParts(`Edit ${featureName}`, noteText, hasAlert && alert.text)}
      onPress={() => openFavouriteEditor(favourite)}
      style={[styles.button, style]}
    >
      {leading}
      <View style={styles.lines}>
        <AppText
          variant={note ? 'body' : 'secondary'}
          color={note && !isUnlisted ? 'text' : 'secondary'}
        >
          {noteText}
        </AppText>
        {hasAlert && <IconText variant="caption" {...alert} />}
      </View>
      <Icon name="edit" color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.xs },
});
