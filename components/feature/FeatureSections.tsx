import type { ReactNode } from 'react';
import type { Feature } from '@/lib/domain/models';
import { AboutSection } from './AboutSection';
import { AmenitySection } from './AmenitySection';

/** The sections below a feature's actions. */
export function FeatureSections({ feature }: { feature: Feature }): ReactNode {
  return (
    <>
      <AboutSection feature={feature} />
      <AmenitySection amenities={feature.amenities} />
    </>
  );
}
