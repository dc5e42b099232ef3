import type { ReactNode } from 'react';
import { RampSuggestion } from '@/components/ramps/RampSuggestion';
import type { Feature } from '@/lib/domain/models';
import { useFeaturesOfType } from '@/lib/hooks/useFeatures';
import { useFeatureStatus } from '@/lib/hooks/useFeatureStatus';
import { useNearestOpenRamp } from '@/lib/hooks/useNearestOpenRamp';

/** Offers the nearest open ramp while `ramp` is not open. */
export function AlternativeRamp({ ramp }: { ramp: Feature }): ReactNode {
  const { status } = useFeatureStatus(ramp);
  const { data: ramps = [] } = useFeaturesOfType('ramp');
  const nearestRamp = useNearestOpenRamp(ramps, ramp);
  if (status === 'open' || !nearestRamp) return null;
  return <RampSuggestion ramp={nearestRamp} origin={ramp} />;
}
