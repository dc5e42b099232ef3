import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutsideHoursNotice } from '@/components/driving/OutsideHoursNotice';
import { AppText } from '@/components/ui/AppText';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { IconText } from '@/components/ui/IconText';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { SPACING } from '@/constants/theme';
import { AMENITIES, type AmenityKey } from '@/lib/domain/amenities';
import type { Feature } from '@/lib/domain/models';
import { formatQuantity } from '@/lib/domain/text';
import { useLocationGuidance } from '@/lib/hooks/useLocationGuidance';
import { setSortOrder } from '@/lib/stores/mapStore';
import { AmenityChips } from './AmenityChips';

interface FeatureListHeaderProps {
  matches: readonly Feature[];
  isNearestFirst: boolean;
}

const AMENITY_KEYS = Object.keys(AMENITIES) as AmenityKey[];

/** The amenity filters, the match count and the sort order. */
export function FeatureListHeader({ matches, isNearestFirst }: FeatureListHeaderProps): ReactNode {
  const guidance = useLocationGuidance();
  const [hasRequestedSort, setHasRequestedSort] = useState(false);
  const sortTitle = isNearestFirst ? 'Nearest first' : 'North to south';

  function toggleSortOrder(): void {
    setHasRequestedSort(true);
    setSortOrder(isNearestFirst ? 'northToSouth' : 'distance');
  }

  return (
    <>
      <View style={styles.sections}>
        <ChipScroller>
          <AmenityChips amenityKeys={AMENITY_KEYS} />
        </ChipScroller>
        {matches.some(({ type }) => type === 'ramp') && <OutsideHoursNotice />}
        {hasRequestedSort && guidance && <Notice icon="location" {...guidance} />}
      </View>
      {matches.length > 0 && (
        <WrappingRow style={styles.caption}>
          <AppText role="heading" variant="overline" color="secondary">
            {formatQuantity(matches.length, 'place')}
          </AppText>
          <Touchable
            label={`Sort order: ${sortTitle}`}
            accessibilityHint="Changes the order"
            style={styles.sortButton}
            onPress={toggleSortOrder}
          >
            <IconText icon="sort" text={sortTitle} color="accent" />
          </Touchable>
        </WrappingRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
  sortButton: { maxWidth: '100%' },
  caption: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xxs, rowGap: 0 },
});
