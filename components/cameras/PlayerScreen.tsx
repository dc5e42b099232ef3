import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ColorSchemeContext } from '@/lib/hooks/usePalette';
import { PlayerContent } from './PlayerContent';
import { playerStyles } from './playerStyles';

/** The full-screen player, which is dark in both themes. */
export function PlayerScreen({ cameraId }: { cameraId: string }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      {/* iOS detaches the root provider under a full-screen modal, so it misses a rotation. */}
      <SafeAreaProvider style={playerStyles.backdrop}>
        <PlayerContent key={cameraId} cameraId={cameraId} />
      </SafeAreaProvider>
    </ColorSchemeContext>
  );
}
