import { getCategory } from '@/constants/featureTypes';
import { hasAmenity } from './amenities';
import { groupItems } from './collections';
import { sortByDistance, sortNorthToSouth } from './geometry';
import type { Camera, Coordinates, Feature } from './models';

const NEAREST_PARK_COUNT = 3;

export function isParkWithParking(feature: Feature): boolean {
  return getCategory(feature.type) === 'park' && hasAmenity(feature, 'parking');
}

const NEARBY_CATEGORIES: ((feature: Feature) => boolean)[] = [
  ({ type }) => type === 'restroom',
  ({ type }) => type === 'lifeguard',
  isParkWithParking,
];

/** Returns the restroom, the lifeguard station and the park with parking nearest to `origin`. */
export function findNearbyFeatures(features: readonly Feature[], origin: Feature): Feature[] {
  const candidates = sortByDistance(features, origin).filter(({ id }) => id !== origin.id);
  return NEARBY_CATEGORIES.flatMap((isInCategory) => candidates.find(isInCategory) ?? []);
}

/** Returns a camera in `town`, preferring one that is online. */
export function findTownCamera(cameras: readonly Camera[], town: string): Camera | undefined {
  const townCameras = cameras.filter((camera) => camera.town.toLowerCase() === town.toLowerCase());
  return townCameras.find(({ online }) => online) ?? townCameras[0];
}

/** Returns the nearest parks with parking or, with no `position`, one in each town. */
export function findParkingAlternatives(
  features: readonly Feature[],
  position: Coordinates | undefined,
): Feature[] {
  const parks = features.filter(isParkWithParking);
  if (position) return sortByDistance(parks, position).slice(0, NEAREST_PARK_COUNT);
  const parksByTown = groupItems(sortNorthToSouth(parks), ({ town }) => town);
  return [...parksByTown.values()].flatMap((townParks) => townParks.slice(0, 1));
}
