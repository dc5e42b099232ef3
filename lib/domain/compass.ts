const COMPASS_POINTS = [
  { abbreviation: 'N', name: 'north' },
  { abbreviation: 'NE', name: 'northeast' },
  { abbreviation: 'E', name: 'east' },
  { abbreviation: 'SE', name: 'southeast' },
  { abbreviation: 'S', name: 'south' },
  { abbreviation: 'SW', name: 'southwest' },
  { abbreviation: 'W', name: 'west' },
  { abbreviation: 'NW', name: 'northwest' },
] as const;

type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Rounds `bearingDegrees`, in [0, 360], to one of 8 compass points. Index 8 wraps to north. */
export function getCompassPoint(bearingDegrees: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45)] ?? COMPASS_POINTS[0];
}
