import { getAdjacentPairs } from '@/lib/domain/collections';
import { sortNorthToSouth } from '@/lib/domain/geometry';
import type { Coordinates } from '@/lib/domain/models';
import { listTowns } from '@/lib/domain/towns';
import { FIXTURE_FEATURES } from '../../feed/countyState';

// A schematic coast. Every shape is an offset, in degrees of longitude, from the dune line.

const NORTH_LAT = 30;
const SOUTH_LAT = 28.4;
const LAT_STEP = 0.002;
const INLET_LAT = 29.0745;
const CAUSEWAY_LATS = [29.2921, 29.2357, 29.2223, 29.2124, 29.1518, 29.0385, 29.0301];

const DUNE_SEGMENTS = getAdjacentPairs<Coordinates>([
  { lat: NORTH_LAT + 1, lon: -81.7 },
  ...sortNorthToSouth(FIXTURE_FEATURES.filter(({ id }) => id.endsWith('-walkover'))),
  { lat: SOUTH_LAT - 1, lon: -79.9 },
]);

const SAMPLE_LATS = Array.from(
  { length: Math.round((NORTH_LAT - SOUTH_LAT) / LAT_STEP) },
  (_, index) => NORTH_LAT - index * LAT_STEP,
);

function getCoastPoint(lat: number, lonOffset: number): Coordinates {
  const segment = DUNE_SEGMENTS.find(([, south]) => south.lat <= lat);
  if (!segment) throw new RangeError(`lat ${lat} is south of the dune line`);
  const [north, south] = segment;
  const fraction = (north.lat - lat) / (north.lat - south.lat);
  return { lat, lon: north.lon + fraction * (south.lon - north.lon) + lonOffset };
}

/** Builds a line along the coast. `amplitude` adds an irregular curve, as of a river bank. */
function buildParallel(lonOffset: number, amplitude = 0): Coordinates[] {
  return SAMPLE_LATS.map((lat) => {
    const phase = lat * 90 + lonOffset * 150;
    const deviation = amplitude * (Math.sin(phase) + Math.sin(phase * 2.7) / 2);
    return getCoastPoint(lat, lonOffset + deviation);
  });
}

/** Builds a line that runs inland from the dunes at `lat`, roughly perpendicular to the coast. */
function buildCrossStreet(lat: number, lonLength: number): Coordinates[] {
  return [getCoastPoint(lat, 0), getCoastPoint(lat - lonLength * 0.3, -lonLength)];
}

function buildBand(eastEdge: Coordinates[], westEdge: Coordinates[]): Coordinates[] {
  return [...eastEdge, ...[...westEdge].reverse()];
}

/** Extends the land beyond the detailed coast, so that it fills the window at the least zoom. */
const INLAND_EDGE = [
  getCoastPoint(NORTH_LAT + 1, 0),
  { lat: NORTH_LAT + 1, lon: -82.7 },
  { lat: SOUTH_LAT - 1, lon: -82.7 },
  getCoastPoint(SOUTH_LAT - 1, 0),
];

export const COAST = {
  land: buildBand(buildParallel(0), INLAND_EDGE),
  shallows: [0.003, 0.007, 0.015].map((lonOffset) =>
    buildBand(buildParallel(lonOffset, lonOffset / 20), buildParallel(0)),
  ),
  sand: buildBand(buildParallel(0.0014), buildParallel(0)),
  river: buildBand(buildParallel(-0.0095, 0.0008), buildParallel(-0.0148, 0.0011)),
  inlet: [
    getCoastPoint(INLET_LAT + 0.004, 0.004),
    getCoastPoint(INLET_LAT + 0.0012, -0.002),
    getCoastPoint(INLET_LAT + 0.0004, -0.007),
    getCoastPoint(INLET_LAT + 0.003, -0.012),
    getCoastPoint(INLET_LAT - 0.009, -0.012),
    getCoastPoint(INLET_LAT - 0.0042, -0.007),
    getCoastPoint(INLET_LAT - 0.0025, -0.002),
    getCoastPoint(INLET_LAT - 0.003, 0.004),
  ],
  highways: [
    buildParallel(-0.003),
    buildParallel(-0.026, 0.0005),
    buildParallel(-0.085),
    ...CAUSEWAY_LATS.map((lat, index) => buildCrossStreet(lat, index % 2 ? 0.026 : 0.085)),
  ],
  streets: [
    ...[-0.0052, -0.0074, -0.0185, -0.022, -0.033, -0.044].map((lonOffset) =>
      buildParallel(lonOffset),
    ),
    ...SAMPLE_LATS.map((lat, index) => buildCrossStreet(lat, index % 3 ? 0.0074 : 0.044)),
  ],
  towns: listTowns(FIXTURE_FEATURES),
};
