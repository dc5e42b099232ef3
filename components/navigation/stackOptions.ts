import type { NativeStackNavigationOptions } from 'expo-router';
import { TYPOGRAPHY } from '@/constants/theme';

const { fontSize, fontWeight } = TYPOGRAPHY.header.style;

/** The options that every stack shares. Colours come from the navigation theme. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  orientation: 'portrait_up',
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontSize, fontWeight },
};
