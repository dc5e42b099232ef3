import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, OVERLAYS, RADII, SPACING } from '@/constants/theme';
import { useInitialFocus } from '@/lib/hooks/useInitialFocus';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { usePalette } from '@/lib/hooks/usePalette';
import { AppText } from './AppText';
import { SheetError } from './SheetError';
import { Touchable } from './Touchable';

interface SheetScreenProps {
  title: string;
  /** Text buttons at the ends of the title row. They stay in view while the content scrolls. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A failure, pinned below the title row. */
  errorMessage?: string;
  children: ReactNode;
}

/** The content of a sheet route. iOS supplies a form sheet; elsewhere this draws the panel too. */
export function SheetScreen({
  title,
  leading,
  trailing,
  errorMessage,
  children,
}: SheetScreenProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const titleRef = useInitialFocus();
  const isTitleBelowButtons = useIsLargeText() && Boolean(leading);
  const surfaceStyle = { backgroundColor: palette.card };

  // A keyboard that the previous screen opened would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  const heading = (
    <View ref={titleRef} accessible role="heading" style={!isTitleBelowButtons && styles.title}>
      <AppText variant="header" align={leading && !isTitleBelowButtons ? 'center' : 'left'}>
        {title}
      </AppText>
    </View>
  );

  // A form sheet sizes its scroll view only if that is the first or second native child.
  const content = (
    <>
      <View collapsable={false} style={[styles.header, surfaceStyle]}>
        <View style={styles.titleRow}>
          {leading}
          {!isTitleBelowButtons && heading}
          {trailing}
        </View>
        {errorMessage !== undefined && <SheetError message={errorMessage} />}
      </View>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        style={surfaceStyle}
        contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
      >
        {isTitleBelowButtons && heading}
        {children}
      </ScrollView>
    </>
  );
  if (Platform.OS === 'ios') return content;

  return (
    <KeyboardAvoidingView
      role="dialog"
      aria-modal
      aria-label={title}
      behavior="padding"
      style={[styles.backdrop, { paddingTop: insets.top }]}
    >
      <Touchable label="Close" onPress={router.back} style={styles.dismissArea} />
      <View style={styles.panel}>{content}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: OVERLAYS.backdrop },
  dismissArea: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
