import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { type ColorToken, RADII } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorToken;
  isLarge?: boolean;
}

/** An icon on a rounded square. */
export function IconTile({ icon, color = 'accent', isLarge = false }: IconTileProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.tile, isLarge && styles.largeTile, { backgroundColor: palette.raised }]}>
      <Icon name={icon} color={color} size={isLarge ? 36 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    borderCurve: 'continuous',
  },
  largeTile: { width: 72, height: 72, borderRadius: 2 * RADII.tile },
});
