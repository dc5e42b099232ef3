import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { FEATURE_TYPES } from '@/constants/featureTypes';
import { SPACING } from '@/constants/theme';
import { countTypes } from '@/lib/domain/clusters';
import type { Feature } from '@/lib/domain/models';
import { usePalette } from '@/lib/hooks/usePalette';
import { markerStyles } from './markerStyles';

/** The number of `features` in a cluster, and one glyph for each of their types. */
export function ClusterIcon({ features }: { features: readonly Feature[] }): ReactNode {
  const palette = usePalette();
  const colorStyle = { backgroundColor: palette.card, borderColor: palette.text };
  return (
    <View style={markerStyles.frame}>
      <View style={[markerStyles.body, styles.body, colorStyle]}>
        <AppText allowFontScaling={false} weight="700" isNumeric style={styles.count}>
          {features.length}
        </AppText>
        {countTypes(features).map(({ type }) => (
          <Icon key={type} name={FEATURE_TYPES[type].icon} color="accent" size={15} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.xxs, paddingHorizontal: SPACING.sm },
  count: { flexShrink: 0, marginRight: SPACING.xxs },
});
