import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FLOATING_SHADOW, RADII, SPACING } from '@/constants/theme';
import { useAndroidBack } from '@/lib/hooks/useAndroidBack';
import { usePalette } from '@/lib/hooks/usePalette';
import { useTabBarOverlap } from '@/lib/hooks/useTabBarOverlap';
import { closeSheet } from '@/lib/stores/mapStore';

const ENTRY_ANIMATION = FadeIn.duration(150);
const DRAG_ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 56;

/** A non-modal sheet over the map. A downward drag closes it, unless its content must scroll. */
export function MapSheet({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const palette = usePalette();
  const paddingBottom = useTabBarOverlap();
  const [frameHeight, setFrameHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.floor(contentHeight) > Math.ceil(frameHeight);
  useAndroidBack(closeSheet);

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .enabled(!isScrollable)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(closeSheet);
      else dragOffset.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={closeSheet}
        entering={ENTRY_ANIMATION}
        style={[styles.sheet, { paddingBottom, backgroundColor: palette.card }, dragStyle]}
      >
        <View style={[styles.grabber, !isScrollable && { backgroundColor: palette.border }]} />
        <ScrollView
          scrollEnabled={isScrollable}
          persistentScrollbar
          onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderCurve: 'continuous',
    boxShadow: FLOATING_SHADOW,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: SPACING.sm,
    borderRadius: RADII.round,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
