import type { ReactNode } from 'react';
import { openFeature } from '@/components/navigation/openFeature';
import { ChangeHighlight } from '@/components/status/ChangeHighlight';
import { StaleBadge } from '@/components/status/StaleBadge';
import { StatusBadge } from '@/components/status/StatusBadge';
import { type Favourite, getFeatureFields } from '@/lib/domain/favourites';
import type { Feature } from '@/lib/domain/models';
import { isStatusNotable } from '@/lib/domain/statusReport';
import { formatStatusWithAge } from '@/lib/domain/statusText';
import { joinDisplayParts, joinLabelParts } from '@/lib/domain/text';
import { useFeatureStatus, useStatusAge } from '@/lib/hooks/useFeatureStatus';
import { useDistanceText } from '@/lib/hooks/usePosition';
import { FavouriteSummary } from './FavouriteSummary';

interface LiveFavouriteSummaryProps {
  favourite: Favourite;
  feature: Feature;
  onLongPress(): void;
}

/** The summary of a favourite whose feature is listed, with its status and distance. */
export function LiveFavouriteSummary({
  favourite,
  feature,
  onLongPress,
}: LiveFavouriteSummaryProps): ReactNode {
  const report = useFeatureStatus(feature);
  const age = useStatusAge(report);
  const distance = useDistanceText(feature);
  const hasBadge = isStatusNotable(feature, report);
  const label = joinLabelParts(
    feature.name,
    hasBadge && formatStatusWithAge(feature.type, report, age),
    distance?.spokenText ?? feature.town,
  );

  return (
    <>
      <ChangeHighlight featureId={feature.id} status={report.status} />
      <FavouriteSummary
        favourite={{ ...favourite, ...getFeatureFields(feature) }}
        subtitle={joinDisplayParts(distance?.text ?? feature.town, hasBadge && age.timeText)}
        label={label}
        onPress={() => openFeature(feature.id)}
        onLongPress={onLongPress}
      >
        {hasBadge && <StatusBadge featureType={feature.type} report={report} />}
        {hasBadge && age.isStale && <StaleBadge />}
      </FavouriteSummary>
    </>
  );
}
