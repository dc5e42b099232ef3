import { type ReactNode, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { useScrollProps } from '@/components/ui/useScrollProps';
import { sortCamerasByTown } from '@/lib/domain/cameras';
import type { Camera } from '@/lib/domain/models';
import { listTowns } from '@/lib/domain/towns';
import { useFeatures } from '@/lib/hooks/useFeatures';
import { CameraTile } from './CameraTile';
import { GRID_GAP, useGridLayout } from './useGridLayout';

interface CameraGridProps {
  cameras: readonly Camera[];
  snapshotTimestampMs: number;
  onRefresh(): Promise<void>;
}

function renderRowGap(): ReactNode {
  return <View style={styles.rowGap} />;
}

/** The count of online cameras and one tile for each camera, north to south. */
export function CameraGrid({
  cameras,
  snapshotTimestampMs,
  onRefresh,
}: CameraGridProps): ReactNode {
  const scrollProps = useScrollProps(onRefresh);
  const { columnCount } = useGridLayout();
  const { data: features } = useFeatures();
  const sortedCameras = useMemo(() => {
    const townNames = listTowns(features ?? []).map(({ name }) => name);
    return sortCamerasByTown(cameras, townNames);
  }, [cameras, features]);
  const onlineCount = cameras.filter(({ online }) => online).length;

  return (
    <FlatList
      // FlatList cannot change `numColumns` without a remount.
      key={columnCount}
      {...scrollProps}
      data={sortedCameras}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 && styles.row}
      renderItem={({ item }) => (
        <CameraTile camera={item} snapshotTimestampMs={snapshotTimestampMs} />
      )}
      ItemSeparatorComponent={renderRowGap}
      ListHeaderComponent={
        <SectionCaption
          title={features ? 'North to south' : 'All cameras'}
          detail={`${onlineCount} of ${cameras.length} online`}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: GRID_GAP },
  rowGap: { height: GRID_GAP },
});
