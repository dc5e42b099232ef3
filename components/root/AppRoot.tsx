import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootStack } from '@/components/navigation/RootStack';
import { ToastHost } from '@/components/ui/ToastHost';
import { createQueryClient } from '@/lib/feeds/queryClient';
import { useDeviceStateSync } from '@/lib/hooks/useDeviceState';
import { useHydration } from '@/lib/hooks/useHydration';
import { showToast, useToastStore } from '@/lib/stores/toastStore';
import { AppEffects } from './AppEffects';
import { AppThemeProvider } from './AppThemeProvider';

/** Leaves a persistent toast in place, because it may hold the only Undo of a deleted note. */
function reportOutage(): void {
  if (useToastStore.getState().toast?.isPersistent) return;
  showToast({ tone: 'error', message: 'Couldn’t get the latest beach updates.' });
}

/** Renders the app once stored data has loaded, so that nothing can write before then. */
export function AppRoot(): ReactNode {
  const [queryClient] = useState(() => createQueryClient(reportOutage));
  const isHydrated = useHydration(queryClient);
  useDeviceStateSync();
  if (!isHydrated) return null;

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <AppThemeProvider>
          <RootStack />
          <ToastHost />
          <AppEffects />
        </AppThemeProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
