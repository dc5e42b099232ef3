import { type NativeStackNavigationOptions, router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { STACK_OPTIONS } from './stackOptions';

const SHEET_OPTIONS = Platform.select<NativeStackNavigationOptions>({
  ios: {
    headerShown: false,
    presentation: 'formSheet',
    sheetAllowedDetents: [0.6, 1],
    sheetGrabberVisible: true,
  },
  default: {
    headerShown: false,
    presentation: 'transparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: 'transparent' },
  },
});

const OPTIONS_BY_ROUTE: Record<string, NativeStackNavigationOptions> = {
  '(tabs)': { headerShown: false },
  'feature/[id]': { headerShown: false },
  'camera/[id]': {
    headerShown: false,
    presentation: 'fullScreenModal',
    // Unlike `all`, this honours Android's rotation lock.
    orientation: 'default',
    autoHideHomeIndicator: true,
  },
  'favourite/[id]': SHEET_OPTIONS,
  'notification-permission': SHEET_OPTIONS,
  'tide-station': SHEET_OPTIONS,
  'inlet-parks': { title: 'Inlet parks' },
  settings: { title: 'Settings' },
  safety: { title: 'Beach safety' },
  privacy: { title: 'Privacy and data' },
  '+not-found': { title: 'Shoreway' },
};

function renderBackButton(): ReactNode {
  return <IconButton icon="chevronLeft" label="Back" onPress={router.back} />;
}

/** The stack that holds the tabs and every screen that opens over them. */
export function RootStack(): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) => ({
        ...STACK_OPTIONS,
        headerLeft: renderBackButton,
        ...OPTIONS_BY_ROUTE[route.name],
      })}
    />
  );
}
