import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';

const TITLE = 'Inlet parks';

function openInletParks(): void {
  router.navigate('/inlet-parks');
}

/** The Ramps header's action. It becomes an icon where large text would meet the title. */
export function InletParksButton(): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <IconButton icon="lighthouse" label={TITLE} onPress={openInletParks} />;
  return (
    <TextButton title={TITLE} textVariant="header" onPress={openInletParks} style={styles.button} />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.md },
});
