// All county-specific values. Another county edits this file only.

export const COUNTY_TIME_ZONE = 'America/New_York';
/** Shown beside times when the device is in another time zone. */
export const COUNTY_TIME_ZONE_LABEL = 'Eastern time';

/** The midpoint of the coast: the point for sunrise and sunset. */
export const COUNTY_CENTER = { lat: 29.17, lon: -80.97 } as const;

/** A feature or tide station outside these bounds fails validation. */
export const COUNTY_BOUNDS = { south: 28.5, north: 29.6, west: -81.8, east: -80.5 } as const;

/** Daytona Beach Shores, an ocean station. River gauges lag it by about an hour. */
export const DEFAULT_TIDE_STATION_ID = '8721120';

/**
 * Posted driving hours run from sunrise to sunset, except in this season (`MM-dd`, inclusive),
 * when they run from `openingTime` to the earlier of `closingTime` and sunset.
 */
export const FIXED_HOURS_SEASON = {
  firstDay: '05-01',
  lastDay: '10-31',
  openingTime: '08:00',
  closingTime: '19:00',
} as const;

/** The predicted level at the default tide station below which driving is advised. */
export const DRIVING_TIDE_THRESHOLD_FT = 1.5;

export const DRIVING_RULES = [
  'Keep to 10 mph.',
  'Turn your headlights on.',
  'Keep one front window down.',
  'No texting while you drive.',
  'Stay out of the conservation zone.',
] as const;
