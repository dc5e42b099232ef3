import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { ColorToken } from '@/constants/theme';

interface WindArrowProps {
  windFromDeg: number;
  size: number;
  color: ColorToken;
}

/** An arrow that points downwind, with north at the top. */
export function WindArrow({ windFromDeg, size, color }: WindArrowProps): ReactNode {
  return (
    <View testID="wind-arrow" style={{ transform: [{ rotate: `${windFromDeg + 180}deg` }] }}>
      <Icon name="windArrow" size={size} color={color} />
    </View>
  );
}
