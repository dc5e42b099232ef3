import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RADII } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';
import type { SiteMarkerState } from '@/lib/hooks/useSiteMarker';
import { MARKER_SIZE, markerStyles } from './markerStyles';

const SELECTED_MARKER_SIZE = 44;
const BADGE_SIZE = 17;

/** A ringed disc with a glyph. Its size is independent of the system's text size. */
export function SiteIcon({ marker }: { marker: SiteMarkerState }): ReactNode {
  const palette = usePalette();
  const { icon, iconColor, fillColor, ringColor, badge } = marker.appearance;
  const size = marker.isSelected ? SELECTED_MARKER_SIZE : MARKER_SIZE;
  const discStyle = {
    width: size,
    height: size,
    backgroundColor: palette[fillColor],
    borderColor: palette[ringColor],
  };
  const badgeStyle = [styles.badge, { borderColor: palette.card }];

  return (
    <View style={markerStyles.frame}>
      <View style={[markerStyles.body, discStyle]}>
        <Icon name={icon} color={iconColor} size={marker.isSelected ? 26 : 18} />
      </View>
      {marker.siblingCount > 0 && (
        <View style={[badgeStyle, styles.countBadge, { backgroundColor: palette.text }]}>
          <AppText allowFontScaling={false} color="card" weight="700" style={styles.count}>
            +{marker.siblingCount}
          </AppText>
        </View>
      )}
      {badge && (
        <View style={[badgeStyle, styles.statusBadge, { backgroundColor: palette[badge.color] }]}>
          <Icon name={badge.icon} color="onAccent" size={13} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: 0,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.round,
  },
  countBadge: { top: 2, paddingHorizontal: 2 },
  statusBadge: { bottom: 2 },
  count: { fontSize: 10, lineHeight: 13 },
});
