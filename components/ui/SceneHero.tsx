import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OVERLAYS, SPACING } from '@/constants/theme';
import { type DayPhase, getDayPhase } from '@/lib/domain/daylight';
import { useClock } from '@/lib/hooks/useClock';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { Card } from './Card';

const SCENES: Record<DayPhase, number> = {
  dawn: require('@/assets/scenes/shore-dawn.webp'),
  day: require('@/assets/scenes/shore-day.webp'),
  dusk: require('@/assets/scenes/shore-dusk.webp'),
  night: require('@/assets/scenes/shore-night.webp'),
};

interface SceneHeroProps {
  /** Greys the illustration, so that it agrees with a rainy or overcast forecast. */
  isOvercast?: boolean;
  /** Sits below `children`, directly on the illustration, so it supplies its own scrim. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The shore at the current time of day. The scrim spans the full width of `children`. */
export function SceneHero({ isOvercast = false, footer, children }: SceneHeroProps): ReactNode {
  const dayPhase = useClock(getDayPhase);
  // Large text fills the width, which leaves no room for a fade.
  const hasFade = !useIsLargeText();
  return (
    <Card>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Image
          source={SCENES[dayPhase]}
          contentPosition={{ top: '20%' }}
          style={StyleSheet.absoluteFill}
        />
        {isOvercast && (
          <LinearGradient
            testID="overcast-overlay"
            colors={[OVERLAYS.overcast, OVERLAYS.scrimEdge]}
            locations={[0.3, 0.8]}
            style={[styles.overcast, dayPhase === 'night' && styles.nightOvercast]}
          />
        )}
      </View>
      <View style={styles.row}>
        <View style={[styles.text, !hasFade && styles.fullWidthText]}>{children}</View>
        {hasFade && (
          <LinearGradient
            colors={[OVERLAYS.scrim, OVERLAYS.scrimEdge]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.fade}
          />
        )}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  overcast: { flex: 1, backgroundColor: OVERLAYS.overcast },
  nightOvercast: { opacity: 0.5 },
  footer: { padding: SPACING.md },
  row: { flexDirection: 'row' },
  text: {
    flexShrink: 1,
    paddingVertical: SPACING.lg,
    paddingLeft: SPACING.lg,
    backgroundColor: OVERLAYS.scrim,
  },
  fullWidthText: { flexGrow: 1, paddingRight: SPACING.lg },
  fade: { flexGrow: 1, minWidth: SPACING.lg, maxWidth: 120 },
});
