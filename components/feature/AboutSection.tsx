import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { SPACING } from '@/constants/theme';
import type { Feature } from '@/lib/domain/models';
import { useDrivingHours } from '@/lib/hooks/useDrivingHours';

/** The feature's description and its posted hours. */
export function AboutSection({ feature }: { feature: Feature }): ReactNode {
  const { hoursText } = useDrivingHours();
  const { type, description, lifeguardHours } = feature;
  if (type !== 'ramp' && !description && !lifeguardHours) return null;

  return (
    <View>
      <SectionCaption title="About" />
      <Card style={styles.card}>
        {description !== '' && <AppText>{description}</AppText>}
        {type === 'ramp' && (
          <IconText icon="clock" iconColor="accent" text={`Driving hours today ${hoursText}`} />
        )}
        {lifeguardHours !== undefined && (
          <IconText
            icon="lifeguard"
            iconColor="accent"
            text={`Posted lifeguard hours ${lifeguardHours}`}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg },
});
