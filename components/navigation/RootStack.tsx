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

function renderBackButton(): ReactNode {
  return <IconButton icon="chevronLeft" label="Back" onPress={router.back} />;
}

function buildHeaderOptions(title: string): NativeStackNavigationOptions {
  return { title, headerLeft: renderBackButton };
}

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
  'inlet-parks': buildHeaderOptions('Inlet parks'),
  settings: buildHeaderOptions('Settings'),
  safety: buildHeaderOptions('Beach safety'),
  privacy: buildHeaderOptions('Privacy and data'),
  '+not-found': buildHeaderOptions('Shoreway'),
};

/** The stack that holds the tabs and every screen that opens over them. */
export function RootStack(): ReactNode {
  return (
    <Stack
      screenOptions={({ route }) => ({
        ...STACK_OPTIONS,
        ...OPTIONS_BY_ROUTE[route.name],
      })}
    />
  );
}
