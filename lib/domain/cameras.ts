import type { Camera } from './models';

/**
 * Sorts `cameras` into the order of `townNames`, ignoring case. Cameras of one town keep their
 * order, and those of an unlisted town come last.
 */
export function sortCamerasByTown(
  cameras: readonly Camera[],
  townNames: readonly string[],
): Camera[] {
  const indexByTown = new Map(townNames.map((name, index) => [name.toLowerCase(), index]));
  const getTownIndex = ({ town }: Camera): number =>
    indexByTown.get(town.toLowerCase()) ?? townNames.length;
  return [...cameras].sort((first, second) => getTownIndex(first) - getTownIndex(second));
}

/** Adds `timestampMs` to the query of `snapshotUrl`, so that no cache returns an earlier image. */
export function buildSnapshotUrl(snapshotUrl: string, timestampMs: number): string {
  const requestUrl = snapshotUrl.replace(/#.*/, '');
  return `${requestUrl}${requestUrl.includes('?') ? '&' : '?'}_=${timestampMs}`;
}
