import type { ReactNode } from 'react';
import type { TextVariant } from '@/constants/theme';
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
  ...touchableProps
}: TextButtonProps): ReactNode {
  return (
    <Touchable label={label} {...touchableProps}>
      <AppText variant={textVariant} color="accent" weight="500">
        {title}
      </AppText>
    </Touchable>
  );
}
