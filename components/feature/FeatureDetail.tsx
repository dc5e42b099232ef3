import type { ReactNode } from 'react';
import { OutsideHoursNotice } from '@/components/driving/OutsideHoursNotice';
import { FavouriteNoteCard } from '@/components/saved/FavouriteNoteCard';
import { SaveButton } from '@/components/saved/SaveButton';
import { StatusSummary } from '@/components/status/StatusSummary';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { Feature } from '@/lib/domain/models';
import { useDirections } from '@/lib/hooks/useDirections';
import { useStatusAnnouncements } from '@/lib/hooks/useStatusAnnouncements';
import { FeatureHeading } from './FeatureHeading';
import { FeatureSections } from './FeatureSections';

/** Everything known about one feature, with its actions. */
export function FeatureDetail({ feature }: { feature: Feature }): ReactNode {
  const openDirections = useDirections(feature);
  useStatusAnnouncements([feature]);

  return (
    <>
      <FeatureHeading feature={feature} />
      <StatusSummary feature={feature} />
      {feature.type === 'ramp' && <OutsideHoursNotice />}
      <ButtonRow>
        <Button
          variant="primary"
          icon="car"
          title="Drive"
          onPress={() => openDirections('driving')}
        />
        <Button icon="walk" title="Walk" onPress={() => openDirections('walking')} />
        <SaveButton feature={feature} />
      </ButtonRow>
      <FavouriteNoteCard featureId={feature.id} />
      <FeatureSections feature={feature} />
    </>
  );
}
