import { memo, type ReactNode } from 'react';
import type { LatLng } from 'react-native-maps';
import type { MapSite } from '@/lib/domain/mapSites';
import { useSiteMarker } from '@/lib/hooks/useSiteMarker';
import { NativeMarker } from './NativeMarker';
import { SiteIcon } from './SiteIcon';

export interface SiteMarkerProps {
  site: MapSite;
  /** The clustering library indexes the map's direct children by this prop. */
  coordinate: LatLng;
  onPress(featureId: string): void;
}

/** The phone's marker for one site. */
export const SiteMarker = memo(function SiteMarker({
  site,
  coordinate,
  onPress,
}: SiteMarkerProps): ReactNode {
  const marker = useSiteMarker(site);
  return (
    <NativeMarker
      key={JSON.stringify(marker)}
      coordinate={coordinate}
      label={marker.label}
      zIndex={marker.isSelected ? 2 : 1}
      onPress={() => onPress(marker.featureId)}
    >
      <SiteIcon marker={marker} />
    </NativeMarker>
  );
});
