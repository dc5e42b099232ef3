import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { SPACING } from '@/constants/theme';

interface EmptyDayRowProps {
  dayLabel: string;
  text: string;
}

/** A day with no driving interval, and the reason. */
export function EmptyDayRow({ dayLabel, text }: EmptyDayRowProps): ReactNode {
  return (
    <WrappingRow accessible style={styles.row}>
      <AppText weight="600">{dayLabel}</AppText>
      <AppText variant="secondary" color="secondary">
        {text}
      </AppText>
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm, rowGap: 0 },
});
