import { COUNTY_TIME_ZONE_LABEL } from '@/constants/county';
import { formatClockTime, formatCountyDate, getCountyDate } from './countyTime';
import { isWithinDrivingHours, OUTSIDE_HOURS_TEXT } from './drivingHours';
import { buildMapUrl } from './mapLinks';
import type { Feature } from './models';
import { getStatusAge, type StatusReport } from './statusReport';
import { formatStatusWithAge } from './statusText';

/** A message is read later and anywhere, so its time has a date and a zone. */
function formatAbsoluteTime(instantMs: number): string {
  const date = formatCountyDate(getCountyDate(instantMs), 'MMM d');
  return `${date} at ${formatClockTime(instantMs)} ${COUNTY_TIME_ZONE_LABEL}`;
}

/** Returns the feature's name, its status with the time, and a map link. */
export function formatShareMessage(feature: Feature, report: StatusReport, nowMs: number): string {
  const age = getStatusAge(report, nowMs, formatAbsoluteTime);
  const isOutsideHours = feature.type === 'ramp' && !isWithinDrivingHours(nowMs);
  return [
    `${feature.name}, ${feature.town}`,
    `Status: ${formatStatusWithAge(feature.type, report, age)}`,
    ...(isOutsideHours ? [OUTSIDE_HOURS_TEXT] : []),
    buildMapUrl(feature),
  ].join('\n');
}
