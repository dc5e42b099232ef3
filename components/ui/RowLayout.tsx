import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { IconTile } from './IconTile';

interface RowLayoutProps {
  icon?: IconName;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The inside of a list row. At large text the icon is hidden and `trailing` moves below. */
export function RowLayout({ icon, trailing, children }: RowLayoutProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, isLargeText ? styles.stacked : styles.inline]}>
      {icon && !isLargeText && <IconTile icon={icon} />}
      <View style={!isLargeText && styles.inlineContent}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stacked: { gap: SPACING.sm },
  inlineContent: { flex: 1 },
});
