import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { Touchable } from '@/components/ui/Touchable';
import { FEATURE_TYPES } from '@/constants/featureTypes';
import { SPACING } from '@/constants/theme';
import type { Feature } from '@/lib/domain/models';
import { selectFeature } from '@/lib/stores/mapStore';

/** Selects a `feature` that shares its marker with the selected one. */
export function SiblingLink({ feature }: { feature: Feature }): ReactNode {
  const title = `Also here: ${feature.name}`;
  return (
    <Touchable label={title} style={styles.link} onPress={() => selectFeature(feature.id)}>
      <IconText
        icon={FEATURE_TYPES[feature.type].icon}
        iconColor="accent"
        text={title}
        color="text"
      />
      <Icon name="chevronRight" color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.md / 2,
    paddingHorizontal: SPACING.xs,
  },
});
