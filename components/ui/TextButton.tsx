import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type TextVariant } from '@/constants/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'label' | 'children'> {
  title: string;
  /** Defaults to `title`. Include `title` in it, for voice control. */
  label?: string;
  textVariant?: TextVariant;
}

/** An action drawn as accent text, for headers and notices. */
export function TextButton({
  title,
  label = title,
  textVariant = 'body',
  style,
  ...touchableProps
}: TextButtonProps): ReactNode {
  return (
    <Touchable label={label} style={[styles.button, style]} {...touchableProps}>
      <AppText variant={textVariant} color="accent" weight="500">
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingVertical: SPACING.sm },
});
