import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { ScreenOffset } from '@/lib/domain/mapCamera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** A button centred on `offset` from the canvas's top left corner. */
export function PreviewMarker({
  offset,
  ...touchableProps
}: TouchableProps & { offset: ScreenOffset }): ReactNode {
  return (
    <Touchable style={[styles.marker, { left: offset.x, top: offset.y }]} {...touchableProps} />
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', transform: 'translate(-50%, -50%)' },
});
