import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/theme';
import { useTabBarOverlap } from '@/lib/hooks/useTabBarOverlap';
import { NO_MATCH_PROPS } from './noMatchProps';

/** Explains a map that the filters have left without markers. */
export function NoMatchNotice(): ReactNode {
  const marginBottom = useTabBarOverlap();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={{ marginBottom }}
      contentContainerStyle={styles.content}
    >
      <Notice {...NO_MATCH_PROPS} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
