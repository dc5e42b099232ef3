import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { type ColorToken, RADII, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { usePalette } from '@/lib/hooks/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', border: 'accent', content: 'onAccent' },
  secondary: { fill: 'raised', border: 'border', content: 'text' },
  destructive: { fill: 'raised', border: 'border', content: 'closed' },
} satisfies Record<string, Record<string, ColorToken>>;

interface ButtonProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  /** Defaults to `title`. Include `title` in it, for voice control. */
  label?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
}

/** A filled button with a title and an optional icon. At large text the title takes its width. */
export function Button({
  title,
  label = title,
  icon,
  variant = 'secondary',
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const { fill, border, content } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      style={[
        styles.button,
        { backgroundColor: palette[fill], borderColor: palette[border] },
        style,
      ]}
      {...touchableProps}
    >
      {icon && !isLargeText && <Icon name={icon} color={content} />}
      <AppText variant="rowTitle" color={content} align="center">
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
});
