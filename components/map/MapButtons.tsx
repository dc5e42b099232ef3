import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { FLOATING_SHADOW, RADII, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';

interface MapButtonsProps {
  hasCoastButton: boolean;
  isCoastVisible: boolean;
  onCoastPress(): void;
  onNearMePress(): void;
}

const BUTTON_SIZE = 48;

/** Fills the space between the header and the sheet. It never shrinks, so a marker always fits. */
export function MapButtons({
  hasCoastButton,
  isCoastVisible,
  onCoastPress,
  onNearMePress,
}: MapButtonsProps): ReactNode {
  const isLargeText = useIsLargeText();
  const coastLabel = isCoastVisible ? 'Show the whole coast' : 'Back to the coast';
  const coastProps = { icon: 'coast', style: styles.button, onPress: onCoastPress } as const;
  const coastButton =
    isCoastVisible || isLargeText ? (
      <IconButton isFloating label={coastLabel} {...coastProps} />
    ) : (
      <Button variant="primary" title={coastLabel} {...coastProps} />
    );

  return (
    <View style={styles.container}>
      {hasCoastButton && coastButton}
      <IconButton
        isFloating
        icon="location"
        label="Near me"
        haptic="medium"
        style={styles.button}
        onPress={onNearMePress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  button: {
    minWidth: BUTTON_SIZE,
    minHeight: BUTTON_SIZE,
    borderRadius: RADII.round,
    boxShadow: FLOATING_SHADOW,
  },
});
