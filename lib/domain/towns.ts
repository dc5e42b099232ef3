import { COUNTY_CENTER } from '@/constants/county';
import { groupItems } from './collections';
import { sortByDistance, sortNorthToSouth } from './geometry';
import type { Coordinates, Feature } from './models';

export interface Town extends Coordinates {
  name: string;
}

/** Lists the towns of `features`, north to south. A town's point is that of its median feature. */
export function listTowns(features: readonly Feature[]): Town[] {
  const featuresByTown = groupItems(sortNorthToSouth(features), ({ town }) => town);
  const towns = [...featuresByTown].map(([name, townFeatures]) => {
    const { lat, lon } = townFeatures[Math.floor(townFeatures.length / 2)] as Feature;
    return { name, lat, lon };
  });
  return sortNorthToSouth(towns);
}

/** Returns the town named `savedName`, or else the one nearest the county's centre. */
export function selectTown(
  towns: readonly Town[],
  savedName: string | undefined,
): Town | undefined {
  return towns.find(({ name }) => name === savedName) ?? sortByDistance(towns, COUNTY_CENTER)[0];
}
