import { Platform } from 'react-native';
import type { EdgePadding } from 'react-native-maps';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Converts insets from the map's edges to its padding, to which MapKit adds the safe area itself. */
export function useMapPadding(topInset: number, bottomInset: number): EdgePadding {
  const safeAreaInsets = useSafeAreaInsets();
  const nativeInsets = Platform.OS === 'ios' ? safeAreaInsets : { top: 0, bottom: 0 };
  return {
    top: Math.max(0, topInset - nativeInsets.top),
    bottom: Math.max(0, bottomInset - nativeInsets.bottom),
    left: 0,
    right: 0,
  };
}
