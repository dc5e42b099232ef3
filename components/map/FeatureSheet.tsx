import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutsideHoursNotice } from '@/components/driving/OutsideHoursNotice';
import { openFeature } from '@/components/navigation/openFeature';
import { StatusSummary } from '@/components/status/StatusSummary';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconText } from '@/components/ui/IconText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { FEATURE_TYPES } from '@/constants/featureTypes';
import type { MapSite } from '@/lib/domain/mapSites';
import type { Feature } from '@/lib/domain/models';
import { joinDisplayParts } from '@/lib/domain/text';
import { useDirections } from '@/lib/hooks/useDirections';
import { useDistanceText } from '@/lib/hooks/usePosition';
import { MapSheet } from './MapSheet';
import { MapSheetHeader } from './MapSheetHeader';
import { SiblingLink } from './SiblingLink';

/** The sheet of the selected `feature`, with links to the other features at its `site`. */
export function FeatureSheet({ feature, site }: { feature: Feature; site: MapSite }): ReactNode {
  const distance = useDistanceText(feature);
  const openDirections = useDirections(feature);
  const { icon, label: typeLabel } = FEATURE_TYPES[feature.type];
  const siblings = site.features.filter(({ id }) => id !== feature.id);

  return (
    <MapSheet label={feature.name}>
      <MapSheetHeader
        icon={icon}
        title={feature.name}
        subtitle={joinDisplayParts(typeLabel, feature.town)}
      />
      <WrappingRow>
        <StatusSummary feature={feature} />
        {distance && (
          <View accessible role="group" aria-label={distance.spokenText} style={styles.distance}>
            <IconText
              icon="location"
              iconColor="accent"
              text={distance.text}
              variant="rowTitle"
              color="text"
            />
          </View>
        )}
      </WrappingRow>
      {feature.type === 'ramp' && <OutsideHoursNotice />}
      <ButtonRow>
        <Button icon="info" title="Details" onPress={() => openFeature(feature.id)} />
        <Button
          variant="primary"
          icon="directions"
          title="Directions"
          onPress={() => openDirections('driving')}
        />
      </ButtonRow>
      {siblings.map((sibling) => (
        <SiblingLink key={sibling.id} feature={sibling} />
      ))}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  distance: { maxWidth: '100%' },
});
