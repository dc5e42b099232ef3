import type { ReactNode } from 'react';
import { BestTimesCard } from '@/components/driving/BestTimesCard';
import { SafetyRow } from '@/components/safety/SafetyRow';
import { Card } from '@/components/ui/Card';
import type { Feature } from '@/lib/domain/models';
import { AboutSection } from './AboutSection';
import { AlternativeRamp } from './AlternativeRamp';
import { AmenitySection } from './AmenitySection';
import { NearbySection } from './NearbySection';

/** The sections below a feature's actions. */
export function FeatureSections({ feature }: { feature: Feature }): ReactNode {
  return (
    <>
      {feature.type === 'ramp' && <AlternativeRamp ramp={feature} />}
      {feature.type === 'ramp' && <BestTimesCard ramp={feature} />}
      <AboutSection feature={feature} />
      {feature.type === 'lifeguard' && (
        <Card>
          <SafetyRow />
        </Card>
      )}
      <AmenitySection amenities={feature.amenities} />
      <NearbySection feature={feature} />
    </>
  );
}
