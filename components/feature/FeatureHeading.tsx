import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FEATURE_TYPES } from '@/constants/featureTypes';
import type { Feature } from '@/lib/domain/models';
import { joinDisplayParts, joinLabelParts } from '@/lib/domain/text';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { useDistanceText } from '@/lib/hooks/usePosition';

/** The feature's name, type, town and distance. */
export function FeatureHeading({ feature }: { feature: Feature }): ReactNode {
  const distance = useDistanceText(feature);
  const isLargeText = useIsLargeText();
  const typeLabel = FEATURE_TYPES[feature.type].label;
  const parts = [typeLabel, feature.town, distance?.text];
  return (
    <View>
      <AppText role="heading" variant={isLargeText ? 'section' : 'title'}>
        {feature.name}
      </AppText>
      <AppText
        variant="secondary"
        color="secondary"
        aria-label={joinLabelParts(typeLabel, feature.town, distance?.spokenText)}
      >
        {isLargeText ? parts.filter(Boolean).join('\n') : joinDisplayParts(...parts)}
      </AppText>
    </View>
  );
}
