import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ScreenProps {
  /** Pinned above the content. */
  banner?: ReactNode;
  /** A scroll view or a list. */
  children: ReactNode;
}

/** The root of a screen. */
export function Screen({ banner, children }: ScreenProps): ReactNode {
  return (
    <View collapsable={false} style={styles.screen}>
      {children}
      {banner}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reversed because native tabs require the scroll view to be the first child.
  screen: { flex: 1, flexDirection: 'column-reverse' },
});
