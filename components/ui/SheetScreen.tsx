import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OVERLAYS, RADII, SPACING } from '@/constants/theme';
import { useInitialFocus } from '@/lib/hooks/useInitialFocus';
import { usePalette } from '@/lib/hooks/usePalette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SheetScreenProps {
  title: string;
  /** Text buttons at the ends of the title row. */
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The content of a sheet route. iOS supplies a form sheet; elsewhere this draws the panel too. */
export function SheetScreen({ title, leading, trailing, children }: SheetScreenProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const titleRef = useInitialFocus();

  const content = (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      style={[Platform.OS !== 'ios' && styles.panel, { backgroundColor: palette.card }]}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
    >
      <View style={styles.header}>
        {leading}
        <View ref={titleRef} accessible role="heading" style={styles.title}>
          <AppText variant="header" align={leading ? 'center' : 'left'}>
            {title}
          </AppText>
        </View>
        {trailing}
      </View>
      {children}
    </ScrollView>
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
      {content}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: OVERLAYS.backdrop },
  dismissArea: { flexGrow: 1 },
  panel: { flexGrow: 0, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
