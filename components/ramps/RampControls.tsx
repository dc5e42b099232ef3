import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { WrappingRow } from '@/components/ui/WrappingRow';
import { SORT_OPTIONS, type SortOrder } from '@/lib/domain/sortOrder';
import { usePosition } from '@/lib/hooks/usePosition';

export interface RampListOptions {
  isOpenOnly: boolean;
  sortOrder: SortOrder;
}

interface RampControlsProps {
  options: RampListOptions;
  onChange(options: RampListOptions): void;
}

/** The "Open only" filter and, when there is a position to measure from, the sort order. */
export function RampControls({ options, onChange }: RampControlsProps): ReactNode {
  const position = usePosition();
  return (
    <WrappingRow>
      <Chip
        role="checkbox"
        title="Open only"
        icon="checkCircleOutline"
        isSelected={options.isOpenOnly}
        onPress={() => onChange({ ...options, isOpenOnly: !options.isOpenOnly })}
      />
      {position && (
        <View style={styles.sortControl}>
          <SegmentedControl
            label="Sort ramps"
            options={SORT_OPTIONS}
            value={options.sortOrder}
            onChange={(sortOrder) => onChange({ ...options, sortOrder })}
          />
        </View>
      )}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  // As a direct child, Yoga would give the control a whole line, because its segments grow.
  sortControl: { flexGrow: 1, maxWidth: '100%' },
});
