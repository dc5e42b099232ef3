import type { ReactNode } from 'react';
import { openFeature } from '@/components/navigation/openFeature';
import { StaleBadge } from '@/components/status/StaleBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { RowLayout } from '@/components/ui/RowLayout';
import { RowText } from '@/components/ui/RowText';
import { Touchable } from '@/components/ui/Touchable';
import type { Coordinates, Feature } from '@/lib/domain/models';
import { isRestricted } from '@/lib/domain/statusReport';
import { formatStatus } from '@/lib/domain/statusText';
import { joinLabelParts } from '@/lib/domain/text';
import { useDirections } from '@/lib/hooks/useDirections';
import { useFeatureSummary } from '@/lib/hooks/useFeatureSummary';
import { usePollFreshness } from '@/lib/hooks/usePollFreshness';

interface RampSuggestionProps {
  ramp: Feature;
  /** The point from which the distance is measured. Defaults to the user's position. */
  origin?: Coordinates;
}

/** Recommends an open `ramp`, with any restriction and one-tap directions. */
export function RampSuggestion({ ramp, origin }: RampSuggestionProps): ReactNode {
  const { report, age, distance, statusLabel } = useFeatureSummary(ramp, origin);
  const openDirections = useDirections(ramp);
  const caption = usePollFreshness().isLive ? 'Nearest open ramp' : 'Was open at last update';
  const label = joinLabelParts(caption, ramp.name, statusLabel, distance?.spokenText);

  return (
    <Card>
      <RowLayout
        trailing={
          <Button
            variant="primary"
            icon="car"
            title="Drive"
            label={`Drive to ${ramp.name}`}
            onPress={() => openDirections('driving')}
          />
        }
      >
        <Touchable label={label} onPress={() => openFeature(ramp.id)}>
          <AppText variant="overline" color="accent">
            {caption}
          </AppText>
          <RowText
            title={ramp.name}
            subtitle={`${distance?.text}${origin ? ' of this ramp' : ''}`}
          />
          {isRestricted(report) && (
            <IconText icon="alert" text={formatStatus(ramp.type, report)} color="open" />
          )}
          {age.isStale && <StaleBadge />}
        </Touchable>
      </RowLayout>
    </Card>
  );
}
