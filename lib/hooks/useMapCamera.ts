import { useMemo } from 'react';
import {
  fitCamera,
  fitClusterCamera,
  fitNearbyCamera,
  type MapCamera,
  type Viewport,
} from '@/lib/domain/mapCamera';
import type { Coordinates, Feature } from '@/lib/domain/models';
import { useLocationStore } from '@/lib/stores/locationStore';
import { closeSheet, openLocationSheet, setCamera, useMapStore } from '@/lib/stores/mapStore';

interface MapCameraControls {
  camera: MapCamera;
  showCoast(): void;
  showCluster(points: readonly Coordinates[]): void;
  /** Centres on the user or, with no position, opens the location sheet. */
  showUser(): void;
}

function moveCamera(camera: MapCamera): void {
  closeSheet();
  setCamera(camera);
}

/** Returns the camera and its moves. A move closes the sheet, so pass the `viewport` without it. */
export function useMapCamera(
  features: readonly Feature[],
  matches: readonly Feature[],
  viewport: Viewport,
): MapCameraControls {
  const hasQuery = useMapStore(({ filters }) => filters.query !== '');
  const defaultPoints = hasQuery && matches.length > 0 ? matches : features;
  const defaultCamera = useMemo(
    () => fitCamera(defaultPoints, viewport),
    [defaultPoints, viewport],
  );
  const camera = useMapStore((state) => state.camera) ?? defaultCamera;

  return {
    camera,
    showCoast: () => moveCamera(fitCamera(features, viewport)),
    showCluster: (points) => moveCamera(fitClusterCamera(points, viewport, camera.zoom)),
    showUser: () => {
      const { position } = useLocationStore.getState();
      if (position) moveCamera(fitNearbyCamera(position, matches, viewport));
      else openLocationSheet();
    },
  };
}
