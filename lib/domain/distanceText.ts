import { getCompassPoint } from './compass';
import { getBearingDegrees, getDistanceMeters } from './geometry';
import type { Coordinates, Units } from './models';
import type { MeasurementText } from './text';

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;

const LENGTH_UNITS = {
  imperial: {
    small: { meters: METERS_PER_FOOT, symbol: 'ft', name: 'feet', decimalCount: 0 },
    large: { meters: METERS_PER_MILE, symbol: 'mi', name: 'miles', decimalCount: 1 },
  },
  metric: {
    small: { meters: 1, symbol: 'm', name: 'metres', decimalCount: 0 },
    large: { meters: 1000, symbol: 'km', name: 'kilometres', decimalCount: 1 },
  },
} as const;

function insertThousandsSeparators(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Formats in miles or kilometres, or in feet or metres below a tenth of those. */
export function formatDistance(distanceMeters: number, units: Units): MeasurementText {
  const { small, large } = LENGTH_UNITS[units];
  const unit = distanceMeters < large.meters / 10 ? small : large;
  const value = insertThousandsSeparators(
    (distanceMeters / unit.meters).toFixed(unit.decimalCount),
  );
  return { text: `${value} ${unit.symbol}`, spokenText: `${value} ${unit.name}` };
}

export function formatDistanceAndDirection(
  origin: Coordinates,
  target: Coordinates,
  units: Units,
): MeasurementText {
  const distanceMeters = getDistanceMeters(origin, target);
  // Coincident points have no bearing.
  if (distanceMeters < 1) return { text: 'Here', spokenText: 'here' };
  const distance = formatDistance(distanceMeters, units);
  const direction = getCompassPoint(getBearingDegrees(origin, target));
  return {
    text: `${distance.text} ${direction.abbreviation}`,
    spokenText: `${distance.spokenText} ${direction.name}`,
  };
}
