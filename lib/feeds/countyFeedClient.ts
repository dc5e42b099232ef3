import type { Camera, FeatureFeed, StatusItem, TideFeed, WeatherHour } from '@/lib/domain/models';

/** Every read of the county's feeds. A method resolves to validated data or rejects as a whole. */
export interface CountyFeedClient {
  getFeatures(): Promise<FeatureFeed>;
  getFeatureVersion(): Promise<number>;
  getStatuses(): Promise<StatusItem[]>;
  getTides(stationId: string): Promise<TideFeed>;
  getWeather(lat: number, lon: number): Promise<WeatherHour[]>;
  getCameras(): Promise<Camera[]>;
}
