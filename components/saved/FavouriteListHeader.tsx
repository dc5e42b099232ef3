import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PollCaption } from '@/components/status/PollCaption';
import { Notice } from '@/components/ui/Notice';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { SPACING } from '@/constants/theme';
import { formatQuantity } from '@/lib/domain/text';
import { useFeatures } from '@/lib/hooks/useFeatures';
import { useFailedFeedRetry } from '@/lib/hooks/useFeed';
import { useFavouritesStore } from '@/lib/stores/favouritesStore';
import { PartialLoadNotice } from './PartialLoadNotice';

/** The count of favourites, below a notice of anything that failed to load. */
export function FavouriteListHeader(): ReactNode {
  const title = useFavouritesStore(({ favourites }) => formatQuantity(favourites.length, 'place'));
  const { data: features, hasFailed } = useFeatures();
  const retryFailedFeeds = useFailedFeedRetry();

  return (
    <View style={styles.header}>
      <PartialLoadNotice />
      {!features && hasFailed && (
        <Notice
          icon="cloudOff"
          title="No beach updates right now"
          message="Statuses and distances appear once Shoreway can reach the county."
          action={{ title: 'Try again', onPress: retryFailedFeeds }}
        />
      )}
      {features ? <PollCaption title={title} /> : <SectionCaption title={title} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});
