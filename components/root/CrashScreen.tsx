import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { usePalette } from '@/lib/hooks/usePalette';
import { appendToLog } from '@/lib/storage/localLog';

/** The root error boundary's screen. It renders outside the app's providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const palette = usePalette();

  useEffect(() => {
    hideSplashScreen();
    appendToLog([`Render failed: ${error.message}`]);
  }, [error]);

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: palette.background }]}>
      <ScrollScreen>
        <EmptyState
          icon="alert"
          title="Something went wrong"
          message="Your saved places and notes are safe."
          action={{ title: 'Try again', icon: 'refresh', onPress: retry }}
        />
      </ScrollScreen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
