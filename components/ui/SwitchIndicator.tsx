import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADII } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';

const TRACK_WIDTH = 52;
const TRACK_HEIGHT = 32;

/** Shows the state of a `SwitchRow`: the system's switch on iOS, a Material 3 one elsewhere. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const palette = usePalette();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0, { duration: 150 }) },
    ],
  }));
  if (Platform.OS === 'ios') return <Switch value={isOn} trackColor={{ true: palette.accent }} />;

  const trackColors = isOn
    ? { backgroundColor: palette.accent, borderColor: palette.accent }
    : { backgroundColor: palette.raised, borderColor: palette.secondary };
  const thumbColor = isOn ? palette.onAccent : palette.secondary;
  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: 3,
    borderWidth: 2,
    borderRadius: RADII.round,
  },
  thumb: { width: 22, height: 22, borderRadius: RADII.round },
});
