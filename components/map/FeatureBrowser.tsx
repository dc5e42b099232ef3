import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StatusOfflineBanner } from '@/components/status/StatusOfflineBanner';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { SPACING } from '@/constants/theme';
import type { Feature } from '@/lib/domain/models';
import { useFilteredFeatures } from '@/lib/hooks/useFilteredFeatures';
import { useServices } from '@/lib/hooks/useServices';
import { useStatusAnnouncements } from '@/lib/hooks/useStatusAnnouncements';
import { closeSheet, setFilters, useMapStore } from '@/lib/stores/mapStore';
import { AmenityChips } from './AmenityChips';
import { CategoryChips } from './CategoryChips';
import { FeatureList } from './FeatureList';
import { FeatureMap } from './FeatureMap';
import { ModeButton } from './ModeButton';
import { SearchField } from './SearchField';

/** The search field and the filters, over their matches as a map or as a list. */
export function FeatureBrowser({ features }: { features: readonly Feature[] }): ReactNode {
  const { MapCanvas } = useServices();
  const insets = useSafeAreaInsets();
  const filters = useMapStore((state) => state.filters);
  const { matches, countsByCategory } = useFilteredFeatures(features);
  const [isListRequested, setIsListRequested] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const isMapShown = MapCanvas !== undefined && !isListRequested;
  useStatusAnnouncements(matches);

  function changeQuery(query: string): void {
    setFilters({ ...filters, query });
    if (query !== '') setIsListRequested(true);
  }

  function toggleMode(): void {
    Keyboard.dismiss();
    closeSheet();
    setIsListRequested(isMapShown);
  }

  return (
    <View style={styles.screen}>
      <View
        style={[styles.header, { paddingTop: insets.top }]}
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        <View style={styles.controls}>
          <View style={styles.searchRow}>
            <SearchField query={filters.query} onChange={changeQuery} />
            {MapCanvas && <ModeButton isMapShown={isMapShown} onPress={toggleMode} />}
          </View>
          <ChipScroller>
            {isMapShown && <AmenityChips amenityKeys={filters.amenityKeys} />}
            <CategoryChips countsByCategory={countsByCategory} />
          </ChipScroller>
        </View>
        <StatusOfflineBanner />
      </View>
      {isMapShown ? (
        <FeatureMap
          MapCanvas={MapCanvas}
          features={features}
          matches={matches}
          topInset={headerHeight}
        />
      ) : (
        <FeatureList matches={matches} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { zIndex: 1, pointerEvents: 'box-none' },
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  searchRow: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
});
