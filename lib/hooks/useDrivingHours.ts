import { formatTimeRange, getCountyDate } from '@/lib/domain/countyTime';
import {
  formatNextOpening,
  getDrivingHours,
  isWithinDrivingHours,
} from '@/lib/domain/drivingHours';
import { useClock } from './useClock';

interface DrivingHoursSummary {
  isWithinHours: boolean;
  /** Today's posted hours: "7:19 AM – 5:42 PM". */
  hoursText: string;
  nextOpeningText: string;
}

export function useDrivingHours(): DrivingHoursSummary {
  return useClock((nowMs) => ({
    isWithinHours: isWithinDrivingHours(nowMs),
    hoursText: formatTimeRange(getDrivingHours(getCountyDate(nowMs))),
    nextOpeningText: formatNextOpening(nowMs),
  }));
}
