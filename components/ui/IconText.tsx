import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { type ColorToken, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface IconTextProps {
  icon: IconName;
  text: string;
  variant?: TextVariant;
  color?: ColorToken;
  iconColor?: ColorToken;
}

/** A line of text after an icon that is sized to match it. */
export function IconText({
  icon,
  text,
  variant = 'secondary',
  color = 'secondary',
  iconColor = color,
}: IconTextProps): ReactNode {
  const iconScale = useIsLargeText() ? 1.7 : 1.2;
  const iconSize = Math.round(TYPOGRAPHY[variant].style.fontSize * iconScale);
  return (
    <View style={styles.row}>
      <Icon name={icon} size={iconSize} color={iconColor} />
      <AppText variant={variant} color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5, flexShrink: 1, maxWidth: '100%' },
});
