import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { Button } from './Button';
import { Card } from './Card';
import { RowLayout } from './RowLayout';
import { RowText } from './RowText';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { title: string; onPress(): void };
}

/** A card that explains a condition and may offer its fix. */
export function Notice({ icon, title, message, action }: NoticeProps): ReactNode {
  return (
    <Card>
      <RowLayout icon={icon}>
        <RowText title={title} subtitle={message} />
      </RowLayout>
      {action && <Button style={styles.button} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
