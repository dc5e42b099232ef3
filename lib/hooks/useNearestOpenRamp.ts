import { isWithinDrivingHours } from '@/lib/domain/drivingHours';
import { sortByDistance } from '@/lib/domain/geometry';
import type { Coordinates, Feature } from '@/lib/domain/models';
import { useClock } from './useClock';
import { useFeaturesWithStatus } from './useFeatureStatus';

/** Returns the open ramp nearest to `origin`. Outside driving hours no ramp is recommended. */
export function useNearestOpenRamp(
  ramps: readonly Feature[],
  origin: Coordinates | undefined,
): Feature | undefined {
  const openRamps = useFeaturesWithStatus(ramps, ['open']);
  const isWithinHours = useClock(isWithinDrivingHours);
  return origin && isWithinHours ? sortByDistance(openRamps, origin)[0] : undefined;
}
