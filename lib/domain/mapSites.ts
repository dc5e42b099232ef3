import { getDistanceMeters, sortNorthToSouth } from './geometry';
import type { Coordinates, Feature } from './models';

/** The features that share one marker, because no zoom could separate theirs. */
export interface MapSite extends Coordinates {
  id: string;
  /** The marker represents the first, which is a ramp when the site has one. */
  features: [Feature, ...Feature[]];
}

export const SITE_RADIUS_METERS = 20;

/**
 * Options for `supercluster`. Its tiles are 512 pt, so its zoom is `MapCamera.zoom` − 1.
 * `radius` is the least distance between markers, in points.
 */
export const CLUSTER_OPTIONS = { radius: 38, maxZoom: 16 } as const;

/** Assigns each of `features` to exactly one site, in one north-to-south sweep. */
export function groupIntoSites(features: readonly Feature[]): MapSite[] {
  const sites: MapSite[] = [];
  let candidates: MapSite[] = [];
  for (const feature of sortNorthToSouth(features)) {
    const { id, lat, lon } = feature;
    const isInRadius = (point: Coordinates): boolean =>
      getDistanceMeters(point, feature) <= SITE_RADIUS_METERS;
    // A site that is too far north of this feature is too far north of every later one.
    candidates = candidates.filter((candidate) => isInRadius({ lat: candidate.lat, lon }));
    const site = candidates.find(isInRadius);
    if (!site) {
      const newSite: MapSite = { id, lat, lon, features: [feature] };
      sites.push(newSite);
      candidates.push(newSite);
    } else if (feature.type === 'ramp') {
      site.features.unshift(feature);
    } else {
      site.features.push(feature);
    }
  }
  return sites;
}
