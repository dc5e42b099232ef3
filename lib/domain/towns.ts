import { groupItems } from './collections';
import { sortNorthToSouth } from './geometry';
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
