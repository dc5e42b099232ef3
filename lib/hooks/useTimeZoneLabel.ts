import { COUNTY_TIME_ZONE_LABEL } from '@/constants/county';
import { isDeviceOnCountyTime } from '@/lib/domain/countyTime';
import { useClock } from './useClock';

/** Returns the name of the county's time zone when the device is in another one. */
export function useTimeZoneLabel(): string | undefined {
  return useClock(isDeviceOnCountyTime) ? undefined : COUNTY_TIME_ZONE_LABEL;
}
