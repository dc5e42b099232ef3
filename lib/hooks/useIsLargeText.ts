import { useWindowDimensions } from 'react-native';

/** The narrowest window, in points at 100% text, for which side-by-side layouts are designed. */
const MIN_ROW_LAYOUT_WIDTH = 300;

/** True when text is so large for the window that rows must stack and grids use one column. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
