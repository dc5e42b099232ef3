import type { TravelMode } from '@/lib/domain/mapLinks';
import type { Feature } from '@/lib/domain/models';
import { showToast } from '@/lib/stores/toastStore';
import { useServices } from './useServices';

/** Returns a function that opens directions to the feature, or else shows its coordinates. */
export function useDirections({ name, lat, lon }: Feature): (mode: TravelMode) => Promise<void> {
  const { openDirections } = useServices();
  return (mode) =>
    openDirections(lat, lon, mode).catch(() =>
      showToast({
        tone: 'error',
        message: `Couldn’t open a maps app. ${name} is at ${lat.toFixed(5)}, ${lon.toFixed(5)}.`,
        isPersistent: true,
      }),
    );
}
