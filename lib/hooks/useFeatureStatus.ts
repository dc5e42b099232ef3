import { useShallow } from 'zustand/react/shallow';
import type { Feature, Status } from '@/lib/domain/models';
import {
  getStatusAge,
  getStatusReport,
  type StatusAge,
  type StatusReport,
} from '@/lib/domain/statusReport';
import { useStatusStore } from '@/lib/stores/statusStore';
import { useClock } from './useClock';

/** Subscribes to the status of `feature` alone. */
export function useFeatureStatus(feature: Feature): StatusReport {
  return useStatusStore(useShallow(({ snapshot }) => getStatusReport(feature, snapshot)));
}

export function useStatusAge(report: StatusReport): StatusAge {
  return useClock((nowMs) => getStatusAge(report, nowMs));
}

/** Returns the `features` that have one of `statuses`. Renders only when that list changes. */
export function useFeaturesWithStatus(
  features: readonly Feature[],
  statuses: readonly Status[],
): Feature[] {
  return useStatusStore(
    useShallow(({ snapshot }) =>
      features.filter((feature) => statuses.includes(getStatusReport(feature, snapshot).status)),
    ),
  );
}
