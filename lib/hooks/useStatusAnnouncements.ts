import { useNavigation } from 'expo-router';
import type { Feature } from '@/lib/domain/models';
import { formatChangeSummary } from '@/lib/domain/statusText';
import { useFeatureChanges } from './useFeatureChanges';
import { useServices } from './useServices';

/** Announces one summary for each poll that changes `features` while the screen is focused. */
export function useStatusAnnouncements(features: readonly Feature[]): void {
  const { announceMessage } = useServices();
  const navigation = useNavigation();
  useFeatureChanges(features, (changes, { isFirstSinceLaunch }) => {
    if (navigation.isFocused() && !isFirstSinceLaunch)
      announceMessage(formatChangeSummary(changes));
  });
}
