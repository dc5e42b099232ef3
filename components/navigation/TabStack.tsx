import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { STACK_OPTIONS } from './stackOptions';

type TabStackProps = Pick<NativeStackNavigationOptions, 'title' | 'headerShown' | 'headerRight'>;

/** The stack inside one tab, which gives the tab a native header. */
export function TabStack(options: TabStackProps): ReactNode {
  return <Stack screenOptions={{ ...STACK_OPTIONS, ...options }} />;
}
