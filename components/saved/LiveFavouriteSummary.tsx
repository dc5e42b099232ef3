import type { ReactNode } from 'react';
import { openFeature } from '@/components/navigation/openFeature';
import { ChangeHighlight } from '@/components/status/ChangeHighlight';
import { StaleBadge } from '@/components/status/StaleBadge';
import { StatusBadge } from '@/components/status/StatusBadge';
import { type Favourite, getFeatureFields } from '@/lib/domain/favourites';
import type { Feature } from '@/lib/domain/models';
import { joinDisplayParts, joinLabelParts } from '@/lib/domain/text';
import { useFeatureSummary } from '@/lib/hooks/useFeatureSummary';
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
  const { report, age, distance, hasBadge, statusLabel } = useFeatureSummary(feature);
  const label = joinLabelParts(feature.name, statusLabel, distance?.spokenText ?? feature.town);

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
