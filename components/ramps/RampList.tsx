import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { PollCaption } from '@/components/status/PollCaption';
import { StatusRow } from '@/components/status/StatusRow';
import { ConditionTiles } from '@/components/tides/ConditionTiles';
import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/CardSegment';
import { EmptyState } from '@/components/ui/EmptyState';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { SPACING } from '@/constants/theme';
import type { Feature } from '@/lib/domain/models';
import { buildRampListItems, type RampListItem } from '@/lib/domain/rampListItems';
import { formatQuantity } from '@/lib/domain/text';
import { useFeaturesWithStatus } from '@/lib/hooks/useFeatureStatus';
import { usePosition } from '@/lib/hooks/usePosition';
import { useStatusRefresh } from '@/lib/hooks/useStatusFeed';
import { RampAdvice } from './RampAdvice';
import { RampControls, type RampListOptions } from './RampControls';
import { RampsHero } from './RampsHero';

function renderRampItem({ item, index }: ListRenderItemInfo<RampListItem>): ReactElement {
  return (
    <>
      {item.townHeading !== undefined && (
        <AppText role="heading" weight="600" style={[styles.town, index > 0 && styles.laterTown]}>
          {item.townHeading}
        </AppText>
      )}
      <CardSegment isFirst={item.isFirstInGroup} isLast={item.isLastInGroup}>
        <StatusRow feature={item.ramp} />
      </CardSegment>
    </>
  );
}

/** The summary, the controls and one row for each ramp. */
export function RampList({ ramps }: { ramps: readonly Feature[] }): ReactNode {
  const [options, setOptions] = useState<RampListOptions>({
    isOpenOnly: false,
    sortOrder: 'distance',
  });
  const scrollProps = useScrollProps(useStatusRefresh());
  const position = usePosition();
  const openRamps = useFeaturesWithStatus(ramps, ['open']);
  const listedRamps = options.isOpenOnly ? openRamps : ramps;
  const origin = options.sortOrder === 'distance' ? position : undefined;
  const items = useMemo(() => buildRampListItems(listedRamps, origin), [listedRamps, origin]);

  return (
    <FlatList
      {...scrollProps}
      data={items}
      keyExtractor={({ ramp }) => ramp.id}
      renderItem={renderRampItem}
      ListHeaderComponent={
        <View style={styles.header}>
          <RampsHero ramps={ramps} />
          <ConditionTiles />
          <RampAdvice ramps={ramps} />
          <RampControls options={options} onChange={setOptions} />
          <PollCaption title={formatQuantity(items.length, 'ramp')} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="carOff"
          title="No open ramps"
          message="Ramps appear here as soon as the county opens them."
          action={{
            title: 'Show all ramps',
            onPress: () => setOptions({ ...options, isOpenOnly: false }),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  town: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  laterTown: { paddingTop: SPACING.lg },
});
