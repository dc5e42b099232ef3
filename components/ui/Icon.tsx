import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { type IconDefinition, type IconName, ICONS } from '@/constants/icons';
import type { ColorToken } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** An SF Symbol has no margin of its own, so it is drawn smaller to match a font glyph. */
const SYMBOL_SCALE = 0.86;

/** A decorative icon, hidden from screen readers: an SF Symbol on iOS, a font glyph elsewhere. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const tintColor = usePalette()[color];
  const { glyph, symbol }: IconDefinition = ICONS[name];
  return (
    <View aria-hidden>
      {Platform.OS === 'ios' && symbol ? (
        <Image
          source={`sf:${symbol}`}
          tintColor={tintColor}
          contentFit="contain"
          style={{ width: size, height: size, transform: [{ scale: SYMBOL_SCALE }] }}
        />
      ) : (
        <MaterialCommunityIcons name={glyph} size={size} color={tintColor} />
      )}
    </View>
  );
}
