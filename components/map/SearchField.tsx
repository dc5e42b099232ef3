import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MIN_TOUCH_SIZE, RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { usePalette } from '@/lib/hooks/usePalette';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

const LABEL = 'Search the coast';
const MAX_QUERY_LENGTH = 100;

/** The search input, with a button that clears it. */
export function SearchField({ query, onChange }: SearchFieldProps): ReactNode {
  const palette = usePalette();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.field}>
      <View style={styles.icon}>
        <Icon name="search" color="secondary" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={LABEL}
        accessibilityHint="Lists places by name, town or amenity"
        placeholder={isLargeText ? 'Search' : LABEL}
        placeholderTextColor={palette.secondary}
        cursorColor={palette.accent}
        value={query}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={TYPOGRAPHY.header.maxFontScale}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, query !== '' && styles.inputWithButton, { color: palette.text }]}
      />
      {query !== '' && (
        <IconButton
          icon="closeCircle"
          color="secondary"
          label="Clear search"
          style={styles.clearButton}
          onPress={() => onChange('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 38,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    fontSize: TYPOGRAPHY.header.style.fontSize,
  },
  inputWithButton: { paddingRight: MIN_TOUCH_SIZE },
  clearButton: { position: 'absolute', right: 0 },
});
