import { SiteIcon } from '@/components/map/SiteIcon';
import type { ScreenOffset } from '@/lib/domain/mapCamera';
import type { MapSite } from '@/lib/domain/mapSites';
import { useSiteMarker } from '@/lib/hooks/useSiteMarker';
import type { ReactNode } from 'react';
import { PreviewMarker } from './PreviewMarker';

interface PreviewSiteMarkerProps {
  site: MapSite;
  offset: ScreenOffset;
  onPress(featureId: string): void;
}

/** The preview's marker for one site. */
export function PreviewSiteMarker({ site, offset, onPress }: PreviewSiteMarkerProps): ReactNode {
  const marker = useSiteMarker(site);
  return (
    <PreviewMarker offset={offset} label={marker.label} onPress={() => onPress(marker.featureId)}>
      <SiteIcon marker={marker} />
    </PreviewMarker>
  );
}
