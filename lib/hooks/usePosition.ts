import { useShallow } from 'zustand/react/shallow';
import { formatDistanceAndDirection } from '@/lib/domain/distanceText';
import type { Coordinates } from '@/lib/domain/models';
import type { MeasurementText } from '@/lib/domain/text';
import { useLocationStore } from '@/lib/stores/locationStore';
import { useUnits } from './useUnits';

/** Returns the user's position, if known. Renders on every fix. */
export function usePosition(): Coordinates | undefined {
  return useLocationStore(({ position }) => position);
}

/**
 * Describes the way to `target` from `origin`, which defaults to the user's position.
 * Renders only when the text changes.
 */
export function useDistanceText(
  target: Coordinates,
  origin?: Coordinates,
): MeasurementText | undefined {
  const units = useUnits();
  return useLocationStore(
    useShallow(({ position }) => {
      const start = origin ?? position;
      return start && formatDistanceAndDirection(start, target, units);
    }),
  );
}
