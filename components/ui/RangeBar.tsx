import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorToken, RADII } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';

interface RangeBarProps {
  /** The ends of the filled range, as fractions of the track in [0, 1]. */
  startFraction: number;
  endFraction: number;
  endColor?: ColorToken;
}

const BAR_HEIGHT = 7;

/** A decorative track with one filled range. It grows to fill its row. */
export function RangeBar({
  startFraction,
  endFraction,
  endColor = 'water',
}: RangeBarProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: palette.raised }]}>
      <View style={{ flex: startFraction }} />
      <LinearGradient
        colors={[palette.water, palette[endColor]]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.range, { flex: endFraction - startFraction }]}
      />
      <View style={{ flex: 1 - endFraction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexGrow: 1, height: BAR_HEIGHT, borderRadius: RADII.round },
  range: { minWidth: BAR_HEIGHT, borderRadius: RADII.round },
});
