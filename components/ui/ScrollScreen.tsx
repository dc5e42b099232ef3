import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Screen } from './Screen';
import { useScrollProps } from './useScrollProps';

interface ScrollScreenProps {
  banner?: ReactNode;
  onRefresh?(): Promise<unknown>;
  children: ReactNode;
}

/** A screen of stacked cards. For a long list, use `Screen` with `useScrollProps`. */
export function ScrollScreen({ banner, onRefresh, children }: ScrollScreenProps): ReactNode {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(onRefresh);
  return (
    <Screen banner={banner}>
      <ScrollView {...scrollProps} contentContainerStyle={[contentContainerStyle, styles.content]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
