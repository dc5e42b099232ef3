import { FEATURE_TYPES } from '@/constants/featureTypes';
import type { MapSite } from '@/lib/domain/mapSites';
import { getMarkerAppearance, type MarkerAppearance } from '@/lib/domain/markerAppearance';
import { isStatusNotable } from '@/lib/domain/statusReport';
import { formatStatus } from '@/lib/domain/statusText';
import { joinLabelParts } from '@/lib/domain/text';
import { useMapStore } from '@/lib/stores/mapStore';
import { useFeatureStatus } from './useFeatureStatus';

export interface SiteMarkerState {
  featureId: string;
  label: string;
  appearance: MarkerAppearance;
  isSelected: boolean;
  /** The number of other features at the site. */
  siblingCount: number;
}

/** Describes the marker of `site`. Renders only when its own status or selection changes. */
export function useSiteMarker({ features }: MapSite): SiteMarkerState {
  const selectedFeature = useMapStore(({ selectedFeatureId }) =>
    features.find(({ id }) => id === selectedFeatureId),
  );
  const feature = selectedFeature ?? features[0];
  const report = useFeatureStatus(feature);
  const siblingCount = features.length - 1;
  return {
    featureId: feature.id,
    label: joinLabelParts(
      feature.name,
      FEATURE_TYPES[feature.type].label,
      isStatusNotable(feature, report) && formatStatus(feature.type, report),
      siblingCount > 0 && `and ${siblingCount} more here`,
    ),
    appearance: getMarkerAppearance(feature.type, report),
    isSelected: selectedFeature !== undefined,
    siblingCount,
  };
}
