import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { type ColorToken, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: TextStyle['fontWeight'];
  align?: TextStyle['textAlign'];
  /** Uses tabular numerals, so that figures line up and do not shift as they change. */
  isNumeric?: boolean;
}

/** The app's only text component. It scales with the system's text size and wraps in a row. */
export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isNumeric = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const palette = usePalette();
  const { style: variantStyle, maxFontScale } = TYPOGRAPHY[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        variantStyle,
        { color: palette[color], fontWeight: weight ?? variantStyle.fontWeight, textAlign: align },
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  numeric: { fontVariant: ['tabular-nums'] },
});
