import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FeaturePhoto } from '@/components/feature/FeaturePhoto';
import { PollCaption } from '@/components/status/PollCaption';
import { StatusRow } from '@/components/status/StatusRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';
import type { Feature } from '@/lib/domain/models';
import { formatQuantity } from '@/lib/domain/text';

/** One card for each inlet park: its photo, status and description. */
export function InletParkList({ parks }: { parks: readonly Feature[] }): ReactNode {
  return (
    <View>
      <PollCaption title={formatQuantity(parks.length, 'park')} />
      <View style={styles.cards}>
        {parks.map((park) => (
          <Card key={park.id}>
            <StatusRow feature={park} header={<FeaturePhoto feature={park} height={184} />} />
            {park.description !== '' && (
              <AppText variant="secondary" color="secondary" style={styles.description}>
                {park.description}
              </AppText>
            )}
          </Card>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  description: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
