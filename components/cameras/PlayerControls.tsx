import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import type { CameraPlayback } from '@/lib/hooks/useCameraPlayback';
import { usePalette } from '@/lib/hooks/usePalette';

interface PlayerControlsProps {
  playback: CameraPlayback;
  isMuted: boolean;
  isExpanded: boolean;
  onToggleMuted(): void;
  onToggleExpanded(): void;
}

/** Mute, play or pause, and full screen. */
export function PlayerControls({
  playback: { status, dispatch },
  isMuted,
  isExpanded,
  onToggleMuted,
  onToggleExpanded,
}: PlayerControlsProps): ReactNode {
  const palette = usePalette();
  const isPaused = status === 'paused';

  return (
    <View style={styles.row}>
      <IconButton
        isFloating
        color="text"
        haptic="medium"
        icon={isMuted ? 'volumeOff' : 'volumeOn'}
        label={isMuted ? 'Unmute' : 'Mute'}
        onPress={onToggleMuted}
      />
      <Touchable
        haptic="medium"
        label={isPaused ? 'Play' : 'Pause'}
        disabled={status === 'refreshing'}
        onPress={() => dispatch(isPaused ? 'connect' : 'pause')}
        style={[styles.playButton, { backgroundColor: palette.accent }]}
      >
        <Icon name={isPaused ? 'play' : 'pause'} size={34} color="onAccent" />
      </Touchable>
      <IconButton
        isFloating
        color="text"
        haptic="medium"
        icon={isExpanded ? 'collapse' : 'expand'}
        label={isExpanded ? 'Exit full screen' : 'Full screen'}
        onPress={onToggleExpanded}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.xl,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
  },
  playButton: { width: 64, height: 64, alignItems: 'center', borderRadius: RADII.round },
});
