import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { FeatureLinkRow } from '@/components/feature/FeatureLinkRow';
import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { formatMatchSubtitle } from '@/lib/domain/featureFilters';
import { sortByDistance, sortNorthToSouth } from '@/lib/domain/geometry';
import type { Feature } from '@/lib/domain/models';
import { usePosition } from '@/lib/hooks/usePosition';
import { useStatusRefresh } from '@/lib/hooks/useStatusFeed';
import { useMapStore } from '@/lib/stores/mapStore';
import { FeatureListHeader } from './FeatureListHeader';
import { NO_MATCH_PROPS } from './noMatchProps';

/** The matches as a virtualised list, nearest first or north to south. */
export function FeatureList({ matches }: { matches: readonly Feature[] }): ReactNode {
  const listRef = useRef<FlatList<Feature>>(null);
  const { contentContainerStyle, ...scrollProps } = useScrollProps(useStatusRefresh());
  const filters = useMapStore((state) => state.filters);
  const sortOrder = useMapStore((state) => state.sortOrder);
  const position = usePosition();
  const origin = sortOrder === 'distance' ? position : undefined;
  const sortedMatches = useMemo(
    () => (origin ? sortByDistance(matches, origin) : sortNorthToSouth(matches)),
    [matches, origin],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  return (
    <FlatList
      {...scrollProps}
      ref={listRef}
      contentContainerStyle={[contentContainerStyle, styles.content]}
      keyboardDismissMode="on-drag"
      data={sortedMatches}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
          <FeatureLinkRow feature={item} subtitle={formatMatchSubtitle(item, filters)} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <FeatureListHeader matches={matches} isNearestFirst={origin !== undefined} />
      }
      ListEmptyComponent={
        // The wrapper stops the state from centring itself under the keyboard.
        <View>
          <EmptyState {...NO_MATCH_PROPS} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});
