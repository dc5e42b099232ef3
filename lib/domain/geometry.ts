import type { Coordinates } from './models';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine distance between two points. */
export function getDistanceMeters(origin: Coordinates, target: Coordinates): number {
  const latDelta = (target.lat - origin.lat) * RADIANS_PER_DEGREE;
  const lonDelta = (target.lon - origin.lon) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latDelta / 2) ** 2 +
    Math.cos(origin.lat * RADIANS_PER_DEGREE) *
      Math.cos(target.lat * RADIANS_PER_DEGREE) *
      Math.sin(lonDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial great-circle bearing from `origin` to `target`, in [0, 360). */
export function getBearingDegrees(origin: Coordinates, target: Coordinates): number {
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const targetLat = target.lat * RADIANS_PER_DEGREE;
  const lonDelta = (target.lon - origin.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(targetLat);
  const north =
    Math.cos(originLat) * Math.sin(targetLat) -
    Math.sin(originLat) * Math.cos(targetLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function sortNorthToSouth<Item extends Coordinates>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => second.lat - first.lat);
}

export function sortByDistance<Item extends Coordinates>(
  items: readonly Item[],
  origin: Coordinates,
): Item[] {
  return items
    .map((item) => ({ item, distanceMeters: getDistanceMeters(origin, item) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ item }) => item);
}
