import { type ReactNode, useEffect } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADII } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';

interface PlaceholderProps {
  height: number;
  width?: DimensionValue;
}

/** A pulsing block in the shape of content that is loading. Reduce Motion stops the pulse. */
export function Placeholder({ height, width }: PlaceholderProps): ReactNode {
  const palette = usePalette();
  const opacity = useSharedValue(1);

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 900 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View
      style={[styles.block, { height, width, opacity, backgroundColor: palette.raised }]}
    />
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADII.card, borderCurve: 'continuous' },
});
