import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { useIsConnected } from '@/lib/hooks/useDeviceState';
import { useFailedFeedRetry } from '@/lib/hooks/useFeed';
import { EmptyState } from './EmptyState';

interface FeedFallbackProps {
  hasFailed: boolean;
  /** The content in the user's words, in lower case: "ramps", "the forecast". */
  subject: string;
  /** The placeholders to show while loading. */
  children?: ReactNode;
}

/** Draws the loading and failure states of a feed that has no data yet. */
export function FeedFallback({ hasFailed, subject, children }: FeedFallbackProps): ReactNode {
  const isConnected = useIsConnected();
  const retryFailedFeeds = useFailedFeedRetry();

  if (!hasFailed) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={`Loading ${subject}`}
        style={styles.placeholders}
      >
        {children}
      </View>
    );
  }

  const action = { title: 'Try again', icon: 'refresh', onPress: retryFailedFeeds } as const;
  if (!isConnected) {
    return (
      <EmptyState
        icon="wifiOff"
        title="Needs connection"
        message={`Connect to the internet to see ${subject}.`}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="cloudOff"
      title={`Couldn’t load ${subject}`}
      message="The county’s beach updates aren’t available right now."
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  placeholders: { gap: SPACING.md },
});
