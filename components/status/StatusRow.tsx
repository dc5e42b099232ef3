import { memo, type ReactNode } from 'react';
import { openFeature } from '@/components/navigation/openFeature';
import { RowLayout } from '@/components/ui/RowLayout';
import { RowText } from '@/components/ui/RowText';
import { Touchable } from '@/components/ui/Touchable';
import type { Feature } from '@/lib/domain/models';
import { joinDisplayParts, joinLabelParts } from '@/lib/domain/text';
import { useFeatureSummary } from '@/lib/hooks/useFeatureSummary';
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
  const { report, age, distance, statusLabel } = useFeatureSummary(feature);
  const label = joinLabelParts(feature.name, statusLabel, distance?.spokenText ?? feature.town);

  return (
    <Touchable label={label} onPress={() => openFeature(feature.id)}>
      <ChangeHighlight featureId={feature.id} status={report.status} />
      {header}
      <RowLayout trailing={<StatusBadge featureType={feature.type} report={report} isTrailing />}>
        <RowText
          title={feature.name}
          subtitle={joinDisplayParts(distance?.text ?? feature.town, age.timeText)}
        />
        {age.isStale && <StaleBadge />}
      </RowLayout>
    </Touchable>
  );
});
