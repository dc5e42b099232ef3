import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { openCamera } from '@/components/navigation/openCamera';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { FEATURE_TYPES } from '@/constants/featureTypes';
import type { Feature } from '@/lib/domain/models';
import { findNearbyFeatures, findTownCamera, isParkWithParking } from '@/lib/domain/nearby';
import { joinDisplayParts } from '@/lib/domain/text';
import { useCameraFeed } from '@/lib/hooks/useCameraFeed';
import { useFeatures } from '@/lib/hooks/useFeatures';
import { FeatureLinkRow } from './FeatureLinkRow';

function describeNearbyFeature(feature: Feature): string {
  return isParkWithParking(feature) ? 'Park with parking' : FEATURE_TYPES[feature.type].label;
}

/** The facilities nearest to `feature`, measured from it. */
export function NearbySection({ feature }: { feature: Feature }): ReactNode {
  const { data: features } = useFeatures();
  const nearbyFeatures = useMemo(
    () => findNearbyFeatures(features ?? [], feature),
    [features, feature],
  );
  const camera = findTownCamera(useCameraFeed().data ?? [], feature.town);
  if (nearbyFeatures.length === 0 && !camera) return null;

  return (
    <View>
      <SectionCaption title="Nearby" detail="From this place" />
      <RowGroup>
        {nearbyFeatures.map((nearbyFeature) => (
          <FeatureLinkRow
            key={nearbyFeature.id}
            feature={nearbyFeature}
            subtitle={describeNearbyFeature(nearbyFeature)}
            origin={feature}
          />
        ))}
        {camera && (
          <ListRow
            icon="camera"
            title={`${camera.name} camera`}
            subtitle={joinDisplayParts(camera.town, camera.online ? 'Online' : 'Offline')}
            onPress={() => openCamera(camera.id)}
          />
        )}
      </RowGroup>
    </View>
  );
}
