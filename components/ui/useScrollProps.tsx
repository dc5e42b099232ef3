import { useState } from 'react';
import { Platform, RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';

type ScrollProps = Pick<
  ScrollViewProps,
  | 'contentInsetAdjustmentBehavior'
  | 'keyboardShouldPersistTaps'
  | 'contentContainerStyle'
  | 'refreshControl'
>;

/** Returns the padding, insets and pull-to-refresh of a screen's scroll view or list. */
export function useScrollProps(onRefresh?: () => Promise<unknown>): ScrollProps {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // iOS adds the bottom inset itself, through `contentInsetAdjustmentBehavior`.
  const bottomInset = Platform.OS === 'ios' ? 0 : insets.bottom;

  return {
    contentInsetAdjustmentBehavior: 'automatic',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
      paddingBottom: SPACING.lg + bottomInset,
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => {
          setIsRefreshing(true);
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
        tintColor={palette.accent}
        colors={[palette.accent]}
        progressBackgroundColor={palette.card}
      />
    ),
  };
}
