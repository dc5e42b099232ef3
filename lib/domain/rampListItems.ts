import { groupItems } from './collections';
import { sortByDistance, sortNorthToSouth } from './geometry';
import type { Coordinates, Feature } from './models';

export interface RampListItem {
  ramp: Feature;
  /** The heading above the ramp, when it starts a town's group. */
  townHeading?: string;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

function buildGroupItems(ramps: readonly Feature[], town?: string): RampListItem[] {
  return ramps.map((ramp, index) => ({
    ramp,
    townHeading: index === 0 ? town : undefined,
    isFirstInGroup: index === 0,
    isLastInGroup: index === ramps.length - 1,
  }));
}

/** Orders `ramps` by distance from `origin` or, without one, north to south in town groups. */
export function buildRampListItems(
  ramps: readonly Feature[],
  origin: Coordinates | undefined,
): RampListItem[] {
  if (origin) return buildGroupItems(sortByDistance(ramps, origin));
  const rampsByTown = groupItems(sortNorthToSouth(ramps), ({ town }) => town);
  return [...rampsByTown].flatMap(([town, townRamps]) => buildGroupItems(townRamps, town));
}
