import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { Status } from '@/lib/domain/models';
import { usePalette } from '@/lib/hooks/usePalette';
import { subscribeToStatusChanges } from '@/lib/stores/statusStore';

interface ChangeHighlightProps {
  featureId: string;
  status: Status;
}

/** Tints its parent briefly when a poll changes the feature. Reduce Motion disables it. */
export function ChangeHighlight({ featureId, status }: ChangeHighlightProps): ReactNode {
  const palette = usePalette();
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () =>
      subscribeToStatusChanges(({ changes }) => {
        if (!changes.some((change) => change.featureId === featureId)) return;
        opacity.set(
          withSequence(withTiming(0.25, { duration: 200 }), withTiming(0, { duration: 1200 })),
        );
      }),
    [featureId, opacity],
  );

  return (
    <Animated.View style={[styles.overlay, { backgroundColor: palette[status] }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
