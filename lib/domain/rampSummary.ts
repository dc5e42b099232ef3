import { isRestricted, type StatusReport } from './statusReport';
import { joinDisplayParts } from './text';

export interface RampCounts {
  totalCount: number;
  openCount: number;
  restrictedCount: number;
  unknownCount: number;
}

export function countRamps(reports: readonly StatusReport[]): RampCounts {
  return {
    totalCount: reports.length,
    openCount: reports.filter(({ status }) => status === 'open').length,
    restrictedCount: reports.filter(isRestricted).length,
    unknownCount: reports.filter(({ status }) => status === 'unknown').length,
  };
}

/** Returns "19 of 27 open", in the past tense unless a recent poll confirms it (`isLive`). */
export function formatOpenCount(
  { totalCount, openCount, unknownCount }: RampCounts,
  isLive: boolean,
): string {
  if (unknownCount === totalCount) return 'Status unknown';
  const pastTense = openCount === 1 ? 'was open' : 'were open';
  return `${openCount} of ${totalCount} ${isLive ? 'open' : pastTense}`;
}

/** Returns "4 with restrictions · 2 unknown", or an empty string when there are neither. */
export function formatCountDetails({
  totalCount,
  restrictedCount,
  unknownCount,
}: RampCounts): string {
  return joinDisplayParts(
    restrictedCount > 0 && `${restrictedCount} with restrictions`,
    unknownCount > 0 && unknownCount < totalCount && `${unknownCount} unknown`,
  );
}
