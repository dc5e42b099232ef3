import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { RowText } from '@/components/ui/RowText';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { FEATURE_TYPES } from '@/constants/featureTypes';
import { SPACING } from '@/constants/theme';
import type { Favourite } from '@/lib/domain/favourites';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { useRowActions } from './useRowActions';

interface FavouriteSummaryProps extends Pick<TouchableProps, 'label' | 'onPress' | 'onLongPress'> {
  favourite: Favourite;
  subtitle: string;
  isUnlisted?: boolean;
  /** Badges, which wrap below the name where they do not fit beside it. */
  children?: ReactNode;
}

/** The main control of a Saved card: the icon, the name, a subtitle and any badges. */
export function FavouriteSummary({
  favourite,
  subtitle,
  isUnlisted = false,
  children,
  ...touchableProps
}: FavouriteSummaryProps): ReactNode {
  const isLargeText = useIsLargeText();
  const actionProps = useRowActions(favourite);
  const { icon } = FEATURE_TYPES[favourite.featureType];
  return (
    <Touchable style={styles.summary} {...actionProps} {...touchableProps}>
      {!isLargeText && <IconTile icon={icon} color={isUnlisted ? 'secondary' : 'accent'} />}
      <WrappingRow style={styles.content}>
        <View style={styles.lines}>
          <RowText title={favourite.featureName} subtitle={subtitle} isDimmed={isUnlisted} />
        </View>
        {children}
      </WrappingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingTop: SPACING.md,
  },
  content: { flex: 1, rowGap: SPACING.xs },
  lines: { maxWidth: '100%' },
});
