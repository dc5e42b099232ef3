import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Placeholder } from './Placeholder';
import { RowGroup } from './RowGroup';
import { RowLayout } from './RowLayout';

/** The shape of a list that is loading. */
export function PlaceholderRows({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowLayout key={index} trailing={<Placeholder height={26} width={72} />}>
          <View style={styles.lines}>
            <Placeholder height={16} width="70%" />
            <Placeholder height={12} width="50%" />
          </View>
        </RowLayout>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.sm },
});
