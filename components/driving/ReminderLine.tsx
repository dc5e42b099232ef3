import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconText } from '@/components/ui/IconText';
import { TextButton } from '@/components/ui/TextButton';
import { WrappingRow } from '@/components/ui/WrappingRow';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';

interface ReminderLineProps {
  icon: IconName;
  text: string;
  action: ComponentProps<typeof TextButton>;
}

/** One sentence with its action, at the foot of the best times card. */
export function ReminderLine({ icon, text, action }: ReminderLineProps): ReactNode {
  const palette = usePalette();
  return (
    <WrappingRow style={[styles.row, { borderColor: palette.border }]}>
      <View style={styles.text}>
        <IconText icon={icon} iconColor="accent" text={text} color="text" />
      </View>
      <TextButton {...action} />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, rowGap: 0, borderTopWidth: 1 },
  text: { maxWidth: '100%', paddingVertical: SPACING.md },
});
