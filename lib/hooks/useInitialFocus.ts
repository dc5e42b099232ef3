import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useServices } from './useServices';

/** A screen reader ignores a focus request until the entry animation has ended. */
const FOCUS_DELAY_MS = 350;

/** Returns a ref whose view takes the screen reader's focus after it mounts. */
export function useInitialFocus(): RefObject<View | null> {
  const { focusView } = useServices();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const timer = setTimeout(() => viewRef.current && focusView(viewRef.current), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusView]);

  return viewRef;
}
