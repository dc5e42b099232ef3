import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADII } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';

/** A flat, bordered surface with no padding of its own. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const palette = usePalette();
  const colorStyle = { backgroundColor: palette.card, borderColor: palette.border };
  return <View style={[styles.card, colorStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.card, borderCurve: 'continuous', overflow: 'hidden' },
});
