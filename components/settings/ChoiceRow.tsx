import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { WrappingRow } from '@/components/ui/WrappingRow';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import type { Settings } from '@/lib/stores/settingsStore';

type ChoiceName = 'units' | 'mapType' | 'theme';

interface ChoiceRowProps<Name extends ChoiceName> {
  control: Control<Settings>;
  name: Name;
  icon: IconName;
  title: string;
  options: readonly { value: Settings[Name]; title: string }[];
}

/** A setting with a few values. Where they do not fit beside the title, they wrap below it. */
export function ChoiceRow<Name extends ChoiceName>({
  control,
  name,
  icon,
  title,
  options,
}: ChoiceRowProps<Name>): ReactNode {
  const { value, onChange } = useController<Settings, ChoiceName>({ control, name }).field;
  const isLargeText = useIsLargeText();
  return (
    <WrappingRow style={styles.row}>
      <View style={styles.title}>
        {!isLargeText && <IconTile icon={icon} />}
        <AppText variant="rowTitle">{title}</AppText>
      </View>
      <View style={styles.options}>
        <SegmentedControl label={title} options={options} value={value} onChange={onChange} />
      </View>
    </WrappingRow>
  );
}

// The minimum widths align consecutive rows, and make them wrap at the same window width.
const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minWidth: 128,
    maxWidth: '100%',
  },
  options: { flexGrow: 1, minWidth: 170, maxWidth: '100%' },
});
