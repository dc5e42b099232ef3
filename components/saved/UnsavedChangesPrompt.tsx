import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { SPACING } from '@/constants/theme';
import { useInitialFocus } from '@/lib/hooks/useInitialFocus';

interface UnsavedChangesPromptProps {
  onSave(): void;
  onResume(): void;
  onDiscard(): void;
}

/** Replaces the editor's fields when the user dismisses it with unsaved changes. */
export function UnsavedChangesPrompt({
  onSave,
  onResume,
  onDiscard,
}: UnsavedChangesPromptProps): ReactNode {
  const questionRef = useInitialFocus();
  return (
    <>
      <View ref={questionRef} accessible style={styles.question}>
        <AppText variant="section">Save your changes?</AppText>
        <AppText color="secondary">What you changed here isn’t saved yet.</AppText>
      </View>
      <Button variant="primary" title="Save changes" onPress={onSave} />
      <ButtonRow>
        <Button title="Keep editing" onPress={onResume} />
        <Button variant="destructive" title="Discard changes" onPress={onDiscard} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.xs, paddingBottom: SPACING.xs },
});
