import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { useInitialFocus } from '@/lib/hooks/useInitialFocus';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { closeSheet } from '@/lib/stores/mapStore';

interface MapSheetHeaderProps {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** Above this font scale, a word of the title can need the sheet's whole width. */
const MAX_INLINE_FONT_SCALE = 2.5;

/** The heading and Close button of a `MapSheet`. The heading takes the screen reader's focus. */
export function MapSheetHeader({ icon, title, subtitle }: MapSheetHeaderProps): ReactNode {
  const headingRef = useInitialFocus();
  const isLargeText = useIsLargeText();
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      {!isLargeText && <IconTile icon={icon} />}
      <View ref={headingRef} accessible role="heading" style={isInline && styles.inlineHeading}>
        <AppText variant="section">{title}</AppText>
        <AppText variant="secondary" color="secondary">
          {subtitle}
        </AppText>
      </View>
      <IconButton
        icon="close"
        color="secondary"
        label="Close"
        style={[styles.closeButton, { alignSelf: isInline ? 'flex-start' : 'flex-end' }]}
        onPress={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stacked: { flexDirection: 'column-reverse' },
  inlineHeading: { flex: 1 },
  closeButton: { marginHorizontal: -SPACING.sm },
});
