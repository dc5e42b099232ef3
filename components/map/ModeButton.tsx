import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';

interface ModeButtonProps {
  isMapShown: boolean;
  onPress(): void;
}

/** Switches between the map and the list. At large text it is an icon, to leave room for search. */
export function ModeButton({ isMapShown, onPress }: ModeButtonProps): ReactNode {
  const isLargeText = useIsLargeText();
  const title = isMapShown ? 'List' : 'Map';
  const icon = isMapShown ? 'list' : 'mapOutline';
  return (
    <Card>
      <Touchable label={`Show ${title.toLowerCase()}`} onPress={onPress} style={styles.button}>
        {isLargeText ? (
          <Icon name={icon} size={28} color="accent" />
        ) : (
          <IconText icon={icon} text={title} variant="rowTitle" color="accent" />
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
