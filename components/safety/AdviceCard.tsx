import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';

interface AdviceCardProps {
  icon: IconName;
  title: string;
  lines: readonly string[];
}

/** A titled, bulleted list. */
export function AdviceCard({ icon, title, lines }: AdviceCardProps): ReactNode {
  return (
    <Card>
      <CardHeader icon={icon} title={title} />
      <View style={styles.list}>
        {lines.map((line) => (
          <View key={line} style={styles.line}>
            <AppText aria-hidden color="accent" weight="700" style={styles.bullet}>
              •
            </AppText>
            <AppText>{line}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, padding: SPACING.lg },
  line: { flexDirection: 'row', gap: SPACING.sm },
  bullet: { flexShrink: 0, paddingHorizontal: 6 },
});
