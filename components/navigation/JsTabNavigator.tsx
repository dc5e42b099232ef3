import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { usePalette } from '@/lib/hooks/usePalette';
import { TABS } from './tabs';

const BAR_HEIGHT = 56;
const MIN_FULL_TITLE_WIDTH = 360;

/** The tab bar drawn in JavaScript, used everywhere but iOS. */
export function JsTabNavigator(): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ routeName, title, shortTitle, icon }) => {
        const label = width < MIN_FULL_TITLE_WIDTH ? shortTitle : title;
        return (
          <Tabs.Screen
            key={routeName}
            name={routeName}
            options={{
              tabBarLabel: label,
              tabBarAccessibilityLabel: title,
              tabBarItemStyle: label !== shortTitle && styles.wideItem,
              tabBarIcon: ({ focused }) => (
                <Icon name={icon} size={26} color={focused ? 'accent' : 'secondary'} />
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  wideItem: { flex: 1.65 },
});
