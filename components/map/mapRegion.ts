import type { Region } from 'react-native-maps';
import {
  getLatDegreesPerPoint,
  getLonDegreesPerPoint,
  type MapCamera,
  type Viewport,
} from '@/lib/domain/mapCamera';

export function convertCameraToRegion(camera: MapCamera, { width, height }: Viewport): Region {
  return {
    latitude: camera.lat,
    longitude: camera.lon,
    latitudeDelta: height * getLatDegreesPerPoint(camera),
    longitudeDelta: width * getLonDegreesPerPoint(camera.zoom),
  };
}

export function convertRegionToCamera(region: Region, width: number): MapCamera {
  // Android reports a negative `longitudeDelta` for a region that spans the antimeridian.
  const lonSpan = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return {
    lat: region.latitude,
    lon: region.longitude,
    zoom: Math.log2((width * getLonDegreesPerPoint(0)) / lonSpan),
  };
}
