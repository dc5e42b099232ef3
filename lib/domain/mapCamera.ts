import { sortByDistance } from './geometry';
import type { Coordinates } from './models';

/** The centre of the viewport, and a Web Mercator zoom: the world is 256 × 2^zoom pt wide. */
export interface MapCamera extends Coordinates {
  zoom: number;
}

/** The size, in points, of the part of the map that no control or sheet covers. */
export interface Viewport {
  width: number;
  height: number;
}

/** Points right of and below the centre of the viewport. */
export interface ScreenOffset {
  x: number;
  y: number;
}

const TILE_SIZE = 256;
/** The share of the viewport that fitted points span. The rest clears markers and buttons. */
const FIT_FRACTION = { width: 0.7, height: 0.78 };
const NEARBY_FEATURE_COUNT = 3;
const NEARBY_ZOOM_RANGE = { min: 10, max: 16 };

/** Above the last zoom at which markers cluster. */
export const MAX_FIT_ZOOM = 18.5;

export function getLonDegreesPerPoint(zoom: number): number {
  return 360 / (TILE_SIZE * 2 ** zoom);
}

/** Uses the Mercator scale at the camera's latitude, which varies by 0.5% across the county. */
export function getLatDegreesPerPoint({ lat, zoom }: MapCamera): number {
  return getLonDegreesPerPoint(zoom) * Math.cos((lat * Math.PI) / 180);
}

export function projectPoint(point: Coordinates, camera: MapCamera): ScreenOffset {
  return {
    x: (point.lon - camera.lon) / getLonDegreesPerPoint(camera.zoom),
    y: (camera.lat - point.lat) / getLatDegreesPerPoint(camera),
  };
}

export function isInViewport(point: Coordinates, camera: MapCamera, viewport: Viewport): boolean {
  const { x, y } = projectPoint(point, camera);
  return Math.abs(x) <= viewport.width / 2 && Math.abs(y) <= viewport.height / 2;
}

/** Returns the greatest zoom at which a camera on `center` shows all of `points`. */
function getFitZoom(
  center: Coordinates,
  points: readonly Coordinates[],
  { width, height }: Viewport,
): number {
  const maxX = (width * FIT_FRACTION.width) / 2;
  const maxY = (height * FIT_FRACTION.height) / 2;
  const scales = points.map((point) => {
    const { x, y } = projectPoint(point, { ...center, zoom: 0 });
    return Math.min(maxX / Math.abs(x), maxY / Math.abs(y));
  });
  return Math.min(Math.log2(Math.min(...scales)), MAX_FIT_ZOOM);
}

function getMidrange(values: readonly number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/** Returns the closest camera that shows all of `points`, which must not be empty. */
export function fitCamera(points: readonly Coordinates[], viewport: Viewport): MapCamera {
  const center = {
    lat: getMidrange(points.map(({ lat }) => lat)),
    lon: getMidrange(points.map(({ lon }) => lon)),
  };
  return { ...center, zoom: getFitZoom(center, points, viewport) };
}

/** Fits a cluster's `points`, and gains at least one zoom level even in a small `viewport`. */
export function fitClusterCamera(
  points: readonly Coordinates[],
  viewport: Viewport,
  currentZoom: number,
): MapCamera {
  const camera = fitCamera(points, viewport);
  return { ...camera, zoom: Math.max(camera.zoom, currentZoom + 1) };
}

/** Centres on `position`, zoomed to include the nearest of `points` when they are in range. */
export function fitNearbyCamera(
  position: Coordinates,
  points: readonly Coordinates[],
  viewport: Viewport,
): MapCamera {
  const nearestPoints = sortByDistance(points, position).slice(0, NEARBY_FEATURE_COUNT);
  const zoom = getFitZoom(position, nearestPoints, viewport);
  const { min, max } = NEARBY_ZOOM_RANGE;
  return { ...position, zoom: Math.min(Math.max(zoom, min), max) };
}
