import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { IconText } from '@/components/ui/IconText';
import { RowText } from '@/components/ui/RowText';
import { FLAG_COLORS, SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { usePalette } from '@/lib/hooks/usePalette';

const FLAGS = [
  { name: 'Double red', meaning: 'Water closed', colors: [FLAG_COLORS.red, FLAG_COLORS.red] },
  { name: 'Red', meaning: 'High hazard', colors: [FLAG_COLORS.red] },
  { name: 'Yellow', meaning: 'Medium hazard', colors: [FLAG_COLORS.yellow] },
  { name: 'Green', meaning: 'Low hazard', colors: [FLAG_COLORS.green] },
  { name: 'Purple', meaning: 'Dangerous marine life', colors: [FLAG_COLORS.purple] },
];

/** The beach warning flags, each drawn on its pole. */
export function FlagCard(): ReactNode {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <CardHeader icon="flag" title="Flags" />
      <View style={styles.list}>
        {FLAGS.map(({ name, meaning, colors }) => (
          <View key={name} accessible style={!isLargeText && styles.row}>
            <View style={[styles.pole, { borderColor: palette.secondary }]}>
              {colors.map((backgroundColor, index) => (
                <View key={index} style={[styles.flag, { backgroundColor }]} />
              ))}
            </View>
            <View style={styles.text}>
              <RowText title={name} subtitle={meaning} />
            </View>
          </View>
        ))}
        <IconText
          icon="alert"
          iconColor="accent"
          text="No flag does not mean safe."
          variant="body"
          color="text"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  pole: { width: 32, height: 38, gap: SPACING.xxs, borderLeftWidth: 2 },
  flag: { height: 16, borderTopRightRadius: 3, borderBottomRightRadius: 3 },
  text: { flexShrink: 1 },
});
