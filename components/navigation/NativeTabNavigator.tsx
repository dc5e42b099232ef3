import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ICONS } from '@/constants/icons';
import { usePalette } from '@/lib/hooks/usePalette';
import { TABS } from './tabs';

/** The system gives each tab an equal width, so the longest title needs a wide window. */
const MIN_FULL_TITLE_WIDTH = 428;

/** The system tab bar, used on iOS. */
export function NativeTabNavigator(): ReactNode {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  return (
    <NativeTabs
      backgroundColor={palette.bar}
      tintColor={palette.accent}
      iconColor={{ default: palette.secondary, selected: palette.accent }}
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ routeName, title, shortTitle, icon }) => (
        <NativeTabs.Trigger key={routeName} name={routeName} accessibilityLabel={title}>
          <NativeTabs.Trigger.Icon sf={ICONS[icon].symbol} />
          <NativeTabs.Trigger.Label>
            {width < MIN_FULL_TITLE_WIDTH ? shortTitle : title}
          </NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
