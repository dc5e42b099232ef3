import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FeedFallback } from '@/components/ui/FeedFallback';
import { Placeholder } from '@/components/ui/Placeholder';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useFeatures } from '@/lib/hooks/useFeatures';
import { FeatureBrowser } from './FeatureBrowser';

/** The Map tab. */
export function MapTabScreen(): ReactNode {
  const { data: features, hasFailed } = useFeatures();
  if (features) return <FeatureBrowser features={features} />;

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollScreen>
        <FeedFallback hasFailed={hasFailed} subject="the map">
          <Placeholder height={MIN_TOUCH_SIZE} />
          <ButtonRow>
            <Placeholder height={MIN_TOUCH_SIZE} />
            <Placeholder height={MIN_TOUCH_SIZE} />
            <Placeholder height={MIN_TOUCH_SIZE} />
          </ButtonRow>
          <Placeholder height={560} />
        </FeedFallback>
      </ScrollScreen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
