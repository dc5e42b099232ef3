import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';
import { useServices } from '@/lib/hooks/useServices';
import { IconText } from './IconText';

/** Shows and announces a failure inside a sheet, which on iOS covers the toast. */
export function SheetError({ message }: { message: string }): ReactNode {
  const palette = usePalette();
  const { announceMessage } = useServices();

  useEffect(() => {
    announceMessage(message);
  }, [announceMessage, message]);

  return (
    <View accessible role="alert" style={[styles.banner, { backgroundColor: palette.raised }]}>
      <IconText icon="alert" text={message} variant="banner" color="closed" />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.xs, padding: SPACING.md, borderRadius: RADII.tile },
});
