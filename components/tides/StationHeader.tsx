import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CardHeader } from '@/components/ui/CardHeader';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import type { StationTides } from '@/lib/hooks/useStationTides';

/** The narrowest window, in points at 100% text, in which "Change" fits beside a station's name. */
const MIN_TEXT_BUTTON_WIDTH = 340;

const PICKER_ACTION = {
  label: 'Change tide station',
  onPress: () => router.navigate('/tide-station'),
};

/** The station's name, with a link to the picker when the county offers another station. */
export function StationHeader({
  station,
  stations,
}: Pick<StationTides, 'station' | 'stations'>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isCompact = !useIsLargeText() && width / fontScale < MIN_TEXT_BUTTON_WIDTH;
  const hasAlternative = stations.some(({ id }) => id !== station?.id);
  const button = isCompact ? (
    <IconButton icon="chevronDown" style={styles.iconButton} {...PICKER_ACTION} />
  ) : (
    <TextButton title="Change" {...PICKER_ACTION} />
  );
  return (
    <CardHeader
      icon="waves"
      title={station?.name ?? 'Tides'}
      accessory={hasAlternative && button}
    />
  );
}

const styles = StyleSheet.create({
  iconButton: { alignItems: 'flex-end' },
});
