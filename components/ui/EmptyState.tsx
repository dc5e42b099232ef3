import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { title: string; icon?: IconName; onPress(): void };
}

/** An icon, one sentence and one button, in place of content. Put it in a scroll view. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} isLarge />
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="primary" style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  message: { paddingHorizontal: SPACING.sm },
  button: { minWidth: 190, marginTop: SPACING.xs },
});
