import type { ReactNode } from 'react';
import { FeatureLinkRow } from '@/components/feature/FeatureLinkRow';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowLayout } from '@/components/ui/RowLayout';
import { findParkingAlternatives } from '@/lib/domain/nearby';
import { useFeatures } from '@/lib/hooks/useFeatures';
import { useFeaturesWithStatus } from '@/lib/hooks/useFeatureStatus';
import { usePosition } from '@/lib/hooks/usePosition';

/** Says that no ramp is open, and offers parks with parking. */
export function ParkingAlternatives(): ReactNode {
  const position = usePosition();
  const { data: features = [] } = useFeatures();
  // The county reports on few parks, so an unknown status does not rule one out.
  const availableFeatures = useFeaturesWithStatus(features, ['open', 'unknown']);
  const parks = findParkingAlternatives(availableFeatures, position);
  return (
    <RowGroup>
      <RowLayout>
        <AppText role="heading" variant="rowTitle">
          No ramp is reported open
        </AppText>
        <AppText variant="secondary" color="secondary">
          You can still park off the beach and walk on.
        </AppText>
      </RowLayout>
      {parks.map((park) => (
        <FeatureLinkRow key={park.id} feature={park} subtitle={park.town} />
      ))}
    </RowGroup>
  );
}
