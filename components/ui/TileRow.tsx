import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';

/** Gives its tiles equal widths. At large text it stacks them. */
export function TileRow({ children }: { children: ReactNode }): ReactNode {
  const isInline = !useIsLargeText();
  return (
    <View style={[styles.container, isInline && styles.inline]}>
      {Children.map(children, (child) => (
        <View style={isInline && styles.inlineCell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  inline: { flexDirection: 'row' },
  inlineCell: { flex: 1 },
});
