import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openCamera } from '@/components/navigation/openCamera';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DotBadge } from '@/components/ui/DotBadge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import type { Camera } from '@/lib/domain/models';
import { joinLabelParts } from '@/lib/domain/text';
import { usePalette } from '@/lib/hooks/usePalette';
import { CameraSnapshot } from './CameraSnapshot';
import { useGridLayout } from './useGridLayout';

interface CameraTileProps {
  camera: Camera;
  snapshotTimestampMs: number;
}

/** An offline camera's last still is dimmed, because it may be old. */
const OFFLINE_SNAPSHOT_OPACITY = 0.3;

/** A camera's snapshot, availability, name and town. It opens the player. */
export function CameraTile({ camera, snapshotTimestampMs }: CameraTileProps): ReactNode {
  const palette = usePalette();
  const { tileWidth, snapshotHeight } = useGridLayout();
  const availability = camera.online ? 'Online' : 'Offline';

  return (
    <Touchable
      label={joinLabelParts(camera.name, camera.town, availability)}
      onPress={() => openCamera(camera.id)}
      style={{ width: tileWidth }}
    >
      <Card style={styles.card}>
        <View
          style={[
            styles.snapshot,
            { minHeight: snapshotHeight, backgroundColor: palette.background },
          ]}
        >
          <View style={styles.badge}>
            <DotBadge text={availability} dotColor={camera.online ? 'open' : 'unknown'} />
          </View>
          <CameraSnapshot
            snapshotUrl={camera.snapshotUrl}
            timestampMs={snapshotTimestampMs}
            opacity={camera.online ? 1 : OFFLINE_SNAPSHOT_OPACITY}
            fallback={
              <View style={styles.fallback}>
                <Icon name="imageOff" size={26} color="secondary" />
                <AppText variant="caption" color="secondary" align="center">
                  No picture
                </AppText>
              </View>
            }
          />
        </View>
        <View style={styles.caption}>
          <AppText weight="600">{camera.name}</AppText>
          <AppText variant="secondary" color="secondary">
            {camera.town}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  snapshot: { padding: SPACING.sm },
  badge: { zIndex: 1, flexDirection: 'row' },
  fallback: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  caption: { gap: SPACING.xxs, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
