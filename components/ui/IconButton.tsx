import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { type ColorToken, RADII } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  color?: ColorToken;
  /** Draws a disc behind the icon, for use over a picture or the map. */
  isFloating?: boolean;
}

export function IconButton({
  icon,
  color = 'accent',
  isFloating = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  const discStyle = { backgroundColor: palette.card, borderColor: palette.border, borderWidth: 1 };
  return (
    <Touchable style={[styles.button, isFloating && discStyle, style]} {...touchableProps}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADII.round },
});
