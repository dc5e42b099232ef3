import { create } from 'zustand';
import { DEFAULT_FILTERS, type FeatureFilters } from '@/lib/domain/featureFilters';
import type { MapCamera } from '@/lib/domain/mapCamera';
import type { SortOrder } from '@/lib/domain/sortOrder';

/** The state that survives a switch between the map and the list. It is never stored. */
interface MapState {
  filters: FeatureFilters;
  sortOrder: SortOrder;
  /** While undefined, the map fits the features that match the query. */
  camera?: MapCamera;
  selectedFeatureId?: string;
  /** True while "Near me" has no position to centre on. */
  isAwaitingPosition: boolean;
}

const NO_SHEET = { selectedFeatureId: undefined, isAwaitingPosition: false };

export const useMapStore = create<MapState>(() => ({
  filters: DEFAULT_FILTERS,
  sortOrder: 'distance',
  ...NO_SHEET,
}));

/** A changed query also resets the camera, because its matches may be anywhere on the coast. */
export function setFilters(filters: FeatureFilters): void {
  useMapStore.setState((state) => ({
    ...NO_SHEET,
    filters,
    camera: filters.query === state.filters.query ? state.camera : undefined,
  }));
}

export function setSortOrder(sortOrder: SortOrder): void {
  useMapStore.setState({ sortOrder });
}

export function setCamera(camera: MapCamera): void {
  useMapStore.setState({ camera });
}

export function selectFeature(selectedFeatureId: string): void {
  useMapStore.setState({ ...NO_SHEET, selectedFeatureId });
}

export function openLocationSheet(): void {
  useMapStore.setState({ ...NO_SHEET, isAwaitingPosition: true });
}

export function closeSheet(): void {
  useMapStore.setState(NO_SHEET);
}
