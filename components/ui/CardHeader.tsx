import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { WrappingRow } from './WrappingRow';

interface CardHeaderProps {
  icon: IconName;
  title: string;
  /** A text button or a last-updated badge. */
  accessory?: ReactNode;
}

/** The top row of a card: an icon, a heading and an optional accessory. */
export function CardHeader({ icon, title, accessory }: CardHeaderProps): ReactNode {
  const palette = usePalette();
  return (
    <WrappingRow style={[styles.header, { borderColor: palette.border }]}>
      <View style={styles.title}>
        <Icon name={icon} color="accent" />
        <AppText role="heading" weight="600">
          {title}
        </AppText>
      </View>
      {accessory}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, rowGap: 0, borderBottomWidth: 1 },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingVertical: SPACING.md,
  },
});
