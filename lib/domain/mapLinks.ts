import type { Coordinates } from './models';

export type TravelMode = 'driving' | 'walking';

// No link has an origin: the maps app supplies the user's position itself.

export function buildAppleDirectionsUrl({ lat, lon }: Coordinates, mode: TravelMode): string {
  return `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=${mode === 'driving' ? 'd' : 'w'}`;
}

export function buildGoogleDirectionsUrl({ lat, lon }: Coordinates, mode: TravelMode): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lon}&travelmode=${mode}`;
}

/** Returns a link that shows the point on any recipient's phone or browser. */
export function buildMapUrl({ lat, lon }: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat},${lon}`;
}
