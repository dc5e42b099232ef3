import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openFeature } from '@/components/navigation/openFeature';
import { StaleBadge } from '@/components/status/StaleBadge';
import { StatusBadge } from '@/components/status/StatusBadge';
import { AppText } from '@/components/ui/AppText';
import { RowLayout } from '@/components/ui/RowLayout';
import { RowText } from '@/components/ui/RowText';
import { Touchable } from '@/components/ui/Touchable';
import { FEATURE_TYPES } from '@/constants/featureTypes';
import { SPACING } from '@/constants/theme';
import type { Coordinates, Feature } from '@/lib/domain/models';
import { joinLabelParts } from '@/lib/domain/text';
import { useFeatureSummary } from '@/lib/hooks/useFeatureSummary';

interface FeatureLinkRowProps {
  feature: Feature;
  subtitle: string;
  /** The point from which the distance is measured. Defaults to the user's position. */
  origin?: Coordinates;
}

/** A row that opens `feature`, with its type's icon, its distance and any notable status. */
export const FeatureLinkRow = memo(function FeatureLinkRow({
  feature,
  subtitle,
  origin,
}: FeatureLinkRowProps): ReactNode {
  const { report, age, distance, hasBadge, statusLabel } = useFeatureSummary(feature, origin);
  const label = joinLabelParts(feature.name, subtitle, statusLabel, distance?.spokenText);

  return (
    <Touchable label={label} onPress={() => openFeature(feature.id)}>
      <RowLayout
        icon={FEATURE_TYPES[feature.type].icon}
        trailing={
          distance && (
            <AppText variant="secondary" color="secondary" weight="500" isNumeric>
              {distance.text}
            </AppText>
          )
        }
      >
        <RowText title={feature.name} subtitle={subtitle} />
        {hasBadge && (
          <View style={styles.status}>
            <StatusBadge featureType={feature.type} report={report} />
            {age.isStale && <StaleBadge />}
          </View>
        )}
      </RowLayout>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  status: { gap: SPACING.xs, marginTop: SPACING.xs },
});
