import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import type { Camera } from '@/lib/domain/models';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { usePalette } from '@/lib/hooks/usePalette';

interface PlayerHeaderProps {
  camera?: Camera;
  badge?: ReactNode;
  /** Draws a surface behind the title, for use over the video. */
  isFloating?: boolean;
}

/** The close button, the camera's name and town, and an optional badge. */
export function PlayerHeader({ camera, badge, isFloating = false }: PlayerHeaderProps): ReactNode {
  const palette = usePalette();
  const isStacked = useIsLargeText() && !isFloating;

  return (
    <View style={styles.header}>
      <IconButton isFloating icon="close" color="text" label="Close" onPress={router.back} />
      {camera && (
        <View style={[styles.details, isStacked && styles.stackedDetails]}>
          <View
            style={[
              styles.title,
              isFloating && [styles.floatingTitle, { backgroundColor: palette.card }],
            ]}
          >
            <AppText role="heading" variant="header">
              {camera.name}
            </AppText>
            <AppText variant="banner" weight="400" color="secondary">
              {camera.town}
            </AppText>
          </View>
          {badge}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  stackedDetails: { flexDirection: 'column', alignItems: 'flex-start' },
  title: { flexShrink: 1, maxWidth: '100%' },
  floatingTitle: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
});
