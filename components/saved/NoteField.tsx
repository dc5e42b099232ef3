import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { IconText } from '@/components/ui/IconText';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { limitNoteEdit, MAX_NOTE_LENGTH } from '@/lib/domain/note';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { usePalette } from '@/lib/hooks/usePalette';
import { useServices } from '@/lib/hooks/useServices';

interface NoteFieldProps {
  note: string;
  onChange(note: string): void;
}

const LABEL = 'Your note';
const LIMIT_MESSAGE = `A note holds up to ${MAX_NOTE_LENGTH} characters.`;

/** The note's input and counter. `maxLength` is unsuitable: it counts UTF-16 code units. */
export function NoteField({ note, onChange }: NoteFieldProps): ReactNode {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  const { announceMessage } = useServices();
  const [isFocused, setIsFocused] = useState(false);
  const [isTruncated, setIsTruncated] = useState(false);

  function applyEdit(editedNote: string): void {
    const limitedNote = limitNoteEdit(note, editedNote);
    onChange(limitedNote);
    setIsTruncated(limitedNote !== editedNote);
    if (limitedNote !== editedNote) announceMessage(LIMIT_MESSAGE);
  }

  const colorStyle = {
    color: palette.text,
    backgroundColor: palette.raised,
    borderColor: isFocused ? palette.accent : palette.border,
  };
  return (
    <View style={styles.field}>
      <View>
        <SectionCaption title={LABEL} detail={`${countGraphemes(note)} / ${MAX_NOTE_LENGTH}`} />
        <TextInput
          multiline
          aria-label={LABEL}
          accessibilityHint={LIMIT_MESSAGE}
          placeholder="Where to park, when to go…"
          placeholderTextColor={palette.secondary}
          cursorColor={palette.accent}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          textAlignVertical="top"
          maxFontSizeMultiplier={TYPOGRAPHY.body.maxFontScale}
          value={note}
          onChangeText={applyEdit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isLargeText && styles.largeTextInput, colorStyle]}
        />
      </View>
      {isTruncated && <IconText icon="alert" text={LIMIT_MESSAGE} color="closed" />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    ...TYPOGRAPHY.body.style,
    minHeight: 134,
    padding: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
  },
  largeTextInput: { minHeight: 196 },
});
