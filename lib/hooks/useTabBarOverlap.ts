import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height of a tab's screen that lies under the tab bar. Only iOS's bar overlaps. */
export function useTabBarOverlap(): number {
  const { bottom } = useSafeAreaInsets();
  return Platform.OS === 'ios' ? bottom : 0;
}
