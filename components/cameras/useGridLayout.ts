import { useWindowDimensions } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';

export const GRID_GAP = SPACING.md;
const SNAPSHOT_ASPECT_RATIO = 4 / 3;

interface GridLayout {
  columnCount: number;
  tileWidth: number;
  snapshotHeight: number;
}

/** Divides the window into two columns of tiles, or one at large text. */
export function useGridLayout(): GridLayout {
  const contentWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const columnCount = useIsLargeText() ? 1 : 2;
  const tileWidth = Math.floor((contentWidth - GRID_GAP * (columnCount - 1)) / columnCount);
  return { columnCount, tileWidth, snapshotHeight: Math.round(tileWidth / SNAPSHOT_ASPECT_RATIO) };
}
