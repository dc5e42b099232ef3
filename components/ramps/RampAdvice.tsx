import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { Feature } from '@/lib/domain/models';
import { useLocationGuidance } from '@/lib/hooks/useLocationGuidance';
import { useNearestOpenRamp } from '@/lib/hooks/useNearestOpenRamp';
import { usePosition } from '@/lib/hooks/usePosition';
import { useRampCounts } from '@/lib/hooks/useRampCounts';
import { ParkingAlternatives } from './ParkingAlternatives';
import { RampSuggestion } from './RampSuggestion';

/** Where to go: the nearest open ramp, parks when none is open, or how to enable location. */
export function RampAdvice({ ramps }: { ramps: readonly Feature[] }): ReactNode {
  const position = usePosition();
  const guidance = useLocationGuidance();
  const nearestRamp = useNearestOpenRamp(ramps, position);
  const { openCount, unknownCount, totalCount } = useRampCounts(ramps);

  return (
    <>
      {nearestRamp && <RampSuggestion ramp={nearestRamp} />}
      {openCount === 0 && unknownCount < totalCount && <ParkingAlternatives />}
      {guidance && <Notice icon="location" {...guidance} />}
    </>
  );
}
