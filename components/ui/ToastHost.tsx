import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOAST_DURATION_MS } from '@/constants/intervals';
import { FLOATING_SHADOW, SPACING } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/usePalette';
import { useServices } from '@/lib/hooks/useServices';
import { dismissToast, useToastStore } from '@/lib/stores/toastStore';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** Clears the tab bar, whose height native tabs do not expose. */
const TAB_BAR_CLEARANCE = 72;

const TONES = {
  success: { name: 'checkCircle', color: 'open' },
  error: { name: 'alert', color: 'closed' },
} as const;

/** Shows and announces the current toast. Mount it once, above the navigator. */
export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const { announceMessage } = useServices();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    if (toast.isPersistent) return;
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, announceMessage]);

  if (!toast) return null;
  return (
    <Card
      role="alert"
      style={[
        styles.toast,
        { bottom: insets.bottom + TAB_BAR_CLEARANCE, backgroundColor: palette.raised },
      ]}
    >
      <Icon {...TONES[toast.tone]} />
      <View style={styles.message}>
        <AppText selectable variant="banner" weight="500">
          {toast.message}
        </AppText>
      </View>
      <IconButton icon="close" color="secondary" label="Dismiss message" onPress={dismissToast} />
    </Card>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingVertical: SPACING.md, paddingLeft: SPACING.sm },
});
