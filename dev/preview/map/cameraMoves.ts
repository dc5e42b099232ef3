import {
  getLatDegreesPerPoint,
  getLonDegreesPerPoint,
  type MapCamera,
  MAX_FIT_ZOOM,
  type ScreenOffset,
} from '@/lib/domain/mapCamera';

const MIN_ZOOM = 9;

/** Moves the centre of `camera` by an offset in points. */
export function panCamera(camera: MapCamera, { x, y }: ScreenOffset): MapCamera {
  return {
    lat: camera.lat - y * getLatDegreesPerPoint(camera),
    lon: camera.lon + x * getLonDegreesPerPoint(camera.zoom),
    zoom: camera.zoom,
  };
}

/** Changes the zoom by `zoomDelta`, and keeps the point at `anchor` stationary. */
export function zoomCamera(camera: MapCamera, zoomDelta: number, anchor: ScreenOffset): MapCamera {
  const zoom = Math.min(Math.max(camera.zoom + zoomDelta, MIN_ZOOM), MAX_FIT_ZOOM);
  return panCamera({ ...panCamera(camera, anchor), zoom }, { x: -anchor.x, y: -anchor.y });
}
