import type { TravelMode } from '@/lib/domain/mapLinks';
import type { Coordinates } from '@/lib/domain/models';

/** Records each request for directions. */
export class FakeDirections {
  readonly calls: (Coordinates & { mode: TravelMode })[] = [];
  hasMapsApp = true;

  readonly openDirections = async (lat: number, lon: number, mode: TravelMode): Promise<void> => {
    this.calls.push({ lat, lon, mode });
    if (!this.hasMapsApp) throw new Error('No installed app handles the directions URL');
  };
}
