import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconText } from '@/components/ui/IconText';
import type { IconName } from '@/constants/icons';
import { OVERLAYS, RADII, SPACING } from '@/constants/theme';

interface TranslucentTileProps {
  icon: IconName;
  value: string;
  caption: string;
  /** What a screen reader says in place of the value and the caption. */
  label: string;
  /** Follows the caption. */
  accessory?: ReactNode;
}

/** One figure and its caption on a translucent panel, for use over an illustration. */
export function TranslucentTile({
  icon,
  value,
  caption,
  label,
  accessory,
}: TranslucentTileProps): ReactNode {
  return (
    <View accessible role="group" aria-label={label} style={styles.tile}>
      <LinearGradient
        colors={[OVERLAYS.scrimEdge, OVERLAYS.scrim]}
        style={StyleSheet.absoluteFill}
      />
      <IconText icon={icon} text={value} variant="rowTitle" color="onScrim" />
      <View style={styles.caption}>
        <AppText variant="secondary" color="onScrim">
          {caption}
        </AppText>
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    borderCurve: 'continuous',
    overflow: 'hidden',
    backgroundColor: OVERLAYS.scrim,
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
