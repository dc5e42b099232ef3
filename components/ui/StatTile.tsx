import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { type ColorToken, SPACING } from '@/constants/theme';
import { joinLabelParts } from '@/lib/domain/text';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { usePalette } from '@/lib/hooks/usePalette';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface StatTileProps {
  icon: IconName;
  value: string;
  caption: string;
  color?: ColorToken;
  /** Defaults to the caption and the value. */
  label?: string;
  /** Puts the icon above the value. */
  isNarrow?: boolean;
  onPress?(): void;
}

/** One figure and its caption, on a card with a coloured top edge. Put it in a `TileRow`. */
export function StatTile({
  icon,
  value,
  caption,
  color = 'accent',
  label = joinLabelParts(caption, value),
  isNarrow = false,
  onPress,
}: StatTileProps): ReactNode {
  const palette = usePalette();
  const iconSize = useIsLargeText() ? 28 : 18;
  const card = (
    <Card style={[styles.card, { borderTopColor: palette[color] }]}>
      <View style={[styles.figure, !isNarrow && styles.inlineFigure]}>
        <Icon name={icon} color={color} size={iconSize} />
        <AppText variant="rowTitle" weight="700" align="center">
          {value}
        </AppText>
      </View>
      <AppText variant="secondary" color="secondary" align="center">
        {caption}
      </AppText>
    </Card>
  );

  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.container}>
      {card}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.container}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderTopWidth: 2,
  },
  figure: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  inlineFigure: { flexDirection: 'row' },
});
