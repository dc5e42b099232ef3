import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';

export const MARKER_SIZE = 32;

/** The styles that site and cluster markers share. */
export const markerStyles = StyleSheet.create({
  // Completes the touch target, and contains the shadow and badges, which Android clips to it.
  frame: { padding: (MIN_TOUCH_SIZE - MARKER_SIZE) / 2 },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: MARKER_SIZE,
    borderWidth: 2,
    borderRadius: RADII.round,
    boxShadow: '0 1px 4px #00000059',
  },
});
