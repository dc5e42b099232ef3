import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorToken, RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';

interface BadgeProps {
  color?: ColorToken;
  isOutlined?: boolean;
  children: ReactNode;
}

/** A small round surface that is not a control. */
export function Badge({ color = 'raised', isOutlined = false, children }: BadgeProps): ReactNode {
  const badgeColor = usePalette()[color];
  return (
    <View
      style={[
        styles.badge,
        { borderColor: badgeColor },
        !isOutlined && { backgroundColor: badgeColor },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1.5,
    borderRadius: RADII.sheet,
  },
});
