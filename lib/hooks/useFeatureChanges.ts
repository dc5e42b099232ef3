import { useEffect, useEffectEvent } from 'react';
import type { Feature } from '@/lib/domain/models';
import type { FeatureChange } from '@/lib/domain/statusText';
import { type StatusPoll, subscribeToStatusChanges } from '@/lib/stores/statusStore';

/** Calls `onChanges` once for each poll that changes any of `features`. Causes no render. */
export function useFeatureChanges(
  features: readonly Feature[],
  onChanges: (changes: FeatureChange[], poll: StatusPoll) => void,
): void {
  const handlePoll = useEffectEvent((poll: StatusPoll) => {
    const reportsById = new Map(poll.changes.map((item) => [item.featureId, item]));
    const changes = features.flatMap((feature) => {
      const report = reportsById.get(feature.id);
      return report ? [{ feature, report }] : [];
    });
    if (changes.length > 0) onChanges(changes, poll);
  });

  useEffect(() => subscribeToStatusChanges((poll) => handlePoll(poll)), []);
}
