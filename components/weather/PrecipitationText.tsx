import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { formatPrecipitation } from '@/lib/domain/weatherText';
import { useUnits } from '@/lib/hooks/useUnits';

/** An amount of rain in the water colour. Renders nothing for a dry hour or day. */
export function PrecipitationText({ precipMm }: { precipMm: number }): ReactNode {
  const units = useUnits();
  if (precipMm === 0) return null;

  return (
    <AppText variant="caption" color="water" weight="500" isNumeric>
      {formatPrecipitation(precipMm, units).text}
    </AppText>
  );
}
