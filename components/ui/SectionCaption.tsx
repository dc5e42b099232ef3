import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { WrappingRow } from './WrappingRow';

interface SectionCaptionProps {
  title: string;
  detail?: string;
}

/** A capital heading above a group, with an optional detail at the far end. */
export function SectionCaption({ title, detail }: SectionCaptionProps): ReactNode {
  return (
    <WrappingRow style={styles.row}>
      <AppText role="heading" variant="overline" color="secondary">
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" color="secondary" weight="400">
          {detail}
        </AppText>
      )}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
    rowGap: 0,
  },
});
