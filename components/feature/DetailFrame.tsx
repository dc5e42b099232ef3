import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusOfflineBanner } from '@/components/status/StatusOfflineBanner';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { Feature } from '@/lib/domain/models';
import { usePalette } from '@/lib/hooks/usePalette';
import { FeaturePhoto } from './FeaturePhoto';
import { ShareButton } from './ShareButton';

interface DetailFrameProps {
  /** Absent in the loading, failure and not-found states, which have no photo. */
  feature?: Feature;
  children: ReactNode;
}

const PHOTO_HEIGHT = 230;
const BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;
const BAR_FADE_RANGE = [PHOTO_HEIGHT - 2 * BAR_HEIGHT, PHOTO_HEIGHT - BAR_HEIGHT];

/** A full-bleed photo under floating buttons, whose bar turns opaque as the photo scrolls away. */
export function DetailFrame({ feature, children }: DetailFrameProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BAR_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <View style={styles.screen}>
      <View style={[styles.bar, { paddingTop: insets.top + SPACING.sm }]}>
        {/* Keeps the status bar legible over the photo. */}
        <LinearGradient
          colors={[`${palette.background}e6`, `${palette.background}00`]}
          style={[styles.barFill, { height: 1.5 * insets.top }]}
        />
        <Animated.View style={[styles.barFill, { backgroundColor: palette.bar }, barStyle]} />
        <IconButton isFloating icon="chevronLeft" color="text" label="Back" onPress={router.back} />
        {feature && <ShareButton feature={feature} />}
      </View>
      <Animated.ScrollView onScroll={handleScroll} contentContainerStyle={styles.scrollContent}>
        {feature ? (
          <View>
            <FeaturePhoto feature={feature} height={PHOTO_HEIGHT + insets.top} />
            <LinearGradient
              colors={[`${palette.background}00`, palette.background]}
              style={styles.photoFade}
            />
          </View>
        ) : (
          <View style={{ height: BAR_HEIGHT + insets.top }} />
        )}
        <StatusOfflineBanner />
        <View style={[styles.body, { paddingBottom: SPACING.lg + insets.bottom }]}>{children}</View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  barFill: { position: 'absolute', inset: 0 },
  scrollContent: { flexGrow: 1 },
  photoFade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 40 },
  body: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
