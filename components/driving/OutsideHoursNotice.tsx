import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { OUTSIDE_HOURS_TEXT } from '@/lib/domain/drivingHours';
import { useDrivingHours } from '@/lib/hooks/useDrivingHours';

/** Accompanies a ramp's status outside driving hours, when a feed may be left on Open. */
export function OutsideHoursNotice(): ReactNode {
  const { isWithinHours, nextOpeningText } = useDrivingHours();
  if (isWithinHours) return null;
  return <Notice icon="clock" title={OUTSIDE_HOURS_TEXT} message={nextOpeningText} />;
}
