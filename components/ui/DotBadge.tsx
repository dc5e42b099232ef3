import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorToken, RADII } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';
import { AppText } from './AppText';
import { Badge } from './Badge';

interface DotBadgeProps {
  text: string;
  dotColor: ColorToken;
}

/** A low-emphasis badge with a coloured dot, such as "Live" or a last-updated time. */
export function DotBadge({ text, dotColor }: DotBadgeProps): ReactNode {
  const palette = usePalette();
  return (
    <Badge>
      <View style={[styles.dot, { backgroundColor: palette[dotColor] }]} />
      <AppText variant="caption">{text}</AppText>
    </Badge>
  );
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: RADII.round },
});
