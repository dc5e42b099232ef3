import { memo, type ReactNode } from 'react';
import { openFeature } from '@/components/navigation/openFeature';
import { AppText } from '@/components/ui/AppText';
import { RowLayout } from '@/components/ui/RowLayout';
import { Touchable } from '@/components/ui/Touchable';
import type { Feature } from '@/lib/domain/models';
import { formatStatusWithAge } from '@/lib/domain/statusText';
import { joinDisplayParts, joinLabelParts } from '@/lib/domain/text';
import { useFeatureStatus, useStatusAge } from '@/lib/hooks/useFeatureStatus';
import { useDistanceText } from '@/lib/hooks/usePosition';
import { ChangeHighlight } from './ChangeHighlight';
import { StaleBadge } from './StaleBadge';
import { StatusBadge } from './StatusBadge';

interface StatusRowProps {
  feature: Feature;
  /** Drawn above the text, inside the touch target. */
  header?: ReactNode;
}

/** The row of a ramp or an inlet park. It renders only when its own text changes. */
export const StatusRow = memo(function StatusRow({ feature, header }: StatusRowProps): ReactNode {
  const report = useFeatureStatus(feature);
  const age = useStatusAge(report);
  const distance = useDistanceText(feature);
  const label = joinLabelParts(
    feature.name,
    formatStatusWithAge(feature.type, report, age),
    distance?.spokenText ?? feature.town,
  );

  return (
    <Touchable label={label} onPress={() => openFeature(feature.id)}>
      <ChangeHighlight featureId={feature.id} status={report.status} />
      {header}
      <RowLayout trailing={<StatusBadge featureType={feature.type} report={report} isTrailing />}>
        <AppText variant="rowTitle">{feature.name}</AppText>
        <AppText variant="secondary" color="secondary">
          {joinDisplayParts(distance?.text ?? feature.town, age.timeText)}
        </AppText>
        {age.isStale && <StaleBadge />}
      </RowLayout>
    </Touchable>
  );
});
