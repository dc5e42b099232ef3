import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import type { Camera } from '@/lib/domain/models';
import { PlayerHeader } from './PlayerHeader';

interface PlayerMessageFrameProps {
  camera?: Camera;
  children: ReactNode;
}

/** The player's header over a centred, scrollable message. */
export function PlayerMessageFrame({ camera, children }: PlayerMessageFrameProps): ReactNode {
  return (
    <SafeAreaView style={styles.frame}>
      <PlayerHeader camera={camera} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
