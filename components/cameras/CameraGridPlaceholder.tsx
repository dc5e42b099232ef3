import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Placeholder } from '@/components/ui/Placeholder';
import { SPACING } from '@/constants/theme';
import { GRID_GAP, useGridLayout } from './useGridLayout';

const TILE_COUNT = 6;

/** The shape of the camera grid while it loads. */
export function CameraGridPlaceholder(): ReactNode {
  const { tileWidth, snapshotHeight } = useGridLayout();
  return (
    <>
      <Placeholder height={16} width={120} />
      <View style={styles.grid}>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Card key={index} style={[styles.tile, { width: tileWidth }]}>
            <Placeholder height={snapshotHeight} />
            <Placeholder height={14} width="70%" />
            <Placeholder height={11} width="50%" />
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  tile: { gap: SPACING.sm, padding: SPACING.sm },
});
