import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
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
import { TextButton } from './TextButton';
import { WrappingRow } from './WrappingRow';

/** Clears the tab bar, whose height native tabs do not expose. */
const TAB_BAR_CLEARANCE = 72;

const ACTION_TOAST_DURATION_MS = 2 * TOAST_DURATION_MS;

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
    const { message, action, isPersistent } = toast;
    announceMessage(action ? `${message} ${action.title} is available.` : message);
    if (isPersistent) return;
    const timer = setTimeout(dismissToast, action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, announceMessage]);

  if (!toast) return null;
  const { action } = toast;
  return (
    <Card
      role="alert"
      style={[
        styles.toast,
        { bottom: insets.bottom + TAB_BAR_CLEARANCE, backgroundColor: palette.raised },
      ]}
    >
      <Icon {...TONES[toast.tone]} />
      <WrappingRow style={styles.content}>
        <AppText selectable variant="banner" weight="500" style={styles.message}>
          {toast.message}
        </AppText>
        {action && (
          <TextButton
            title={action.title}
            textVariant="banner"
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </WrappingRow>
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
  content: { flex: 1, rowGap: 0, paddingLeft: SPACING.sm },
  message: { paddingVertical: SPACING.md },
});
