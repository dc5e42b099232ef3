import type { Coordinates, Feature } from '@/lib/domain/models';
import { isStatusNotable, type StatusAge, type StatusReport } from '@/lib/domain/statusReport';
import { formatStatusWithAge } from '@/lib/domain/statusText';
import type { MeasurementText } from '@/lib/domain/text';
import { useFeatureStatus, useStatusAge } from './useFeatureStatus';
import { useDistanceText } from './usePosition';

interface FeatureSummary {
  report: StatusReport;
  age: StatusAge;
  distance: MeasurementText | undefined;
  hasBadge: boolean;
  /** The status and its age, for a screen reader. Undefined when the row has no badge. */
  statusLabel: string | undefined;
}

/** Returns what a row shows of `feature`. The distance is from `origin`, or else from the user. */
export function useFeatureSummary(feature: Feature, origin?: Coordinates): FeatureSummary {
  const report = useFeatureStatus(feature);
  const age = useStatusAge(report);
  const distance = useDistanceText(feature, origin);
  const hasBadge = isStatusNotable(feature, report);
  const statusLabel = hasBadge ? formatStatusWithAge(feature.type, report, age) : undefined;
  return { report, age, distance, hasBadge, statusLabel };
}
