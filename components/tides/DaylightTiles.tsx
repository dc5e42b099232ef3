import type { ReactNode } from 'react';
import { StatTile } from '@/components/ui/StatTile';
import { TileRow } from '@/components/ui/TileRow';
import { addCountyDays, formatClockTime, getCountyDate } from '@/lib/domain/countyTime';
import { getDaylight } from '@/lib/domain/daylight';
import { useClock } from '@/lib/hooks/useClock';

/** Today's sunrise and sunset, or tomorrow's once the sun has set. */
export function DaylightTiles(): ReactNode {
  const today = useClock(getCountyDate);
  const isAfterSunset = useClock((nowMs) => nowMs > getDaylight(today).sunsetMs);
  const { sunriseMs, sunsetMs } = getDaylight(isAfterSunset ? addCountyDays(today, 1) : today);
  const suffix = isAfterSunset ? ' tomorrow' : '';
  return (
    <TileRow>
      <StatTile icon="sunrise" value={formatClockTime(sunriseMs)} caption={`Sunrise${suffix}`} />
      <StatTile icon="sunset" value={formatClockTime(sunsetMs)} caption={`Sunset${suffix}`} />
    </TileRow>
  );
}
