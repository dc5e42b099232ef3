import type { CountyFeedClient } from './countyFeedClient';
import {
  parseCameras,
  parseFeatureFeed,
  parseFeatureVersion,
  parseStatuses,
  parseTideFeed,
  parseWeather,
} from './feedParsers';
import { type FetchFunction, fetchJson } from './fetchJson';

/** Creates the client for the feeds under `baseUrl`. See docs/feed-contract.md. */
export function createHttpFeedClient(
  baseUrl: string,
  fetchFunction: FetchFunction = fetch,
): CountyFeedClient {
  const readPath = (path: string): Promise<unknown> =>
    fetchJson(`${baseUrl.trim().replace(/\/+$/, '')}/${path}`, fetchFunction);

  return {
    getFeatures: () => readPath('features').then(parseFeatureFeed),
    getFeatureVersion: () => readPath('version').then(parseFeatureVersion),
    getStatuses: () => readPath('statuses').then(parseStatuses),
    getTides: (stationId) => readPath(`tides/${encodeURIComponent(stationId)}`).then(parseTideFeed),
    getWeather: (lat, lon) =>
      readPath(`weather?lat=${lat.toFixed(4)}&lon=${lon.toFixed(4)}`).then(parseWeather),
    getCameras: () => readPath('cameras').then(parseCameras),
  };
}
