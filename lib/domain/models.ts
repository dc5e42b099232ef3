import { z } from 'zod';
import { COUNTY_BOUNDS } from '@/constants/county';

const textSchema = z.string().trim().min(1);
const httpUrlSchema = textSchema.regex(/^https?:\/\/[^\s/]/i);
const coordinatesShape = {
  lat: z.number().min(COUNTY_BOUNDS.south).max(COUNTY_BOUNDS.north),
  lon: z.number().min(COUNTY_BOUNDS.west).max(COUNTY_BOUNDS.east),
};

/** An ISO 8601 time with `Z` or an offset. Seconds are optional. */
export const instantSchema = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.datetime({ offset: true, precision: -1 }),
]);

function isAbsent(value: unknown): boolean {
  return value === null || (typeof value === 'string' && value.trim() === '');
}

/** Makes `schema` optional, and reads `null` and blank text as absent. */
function allowAbsent<Value>(schema: z.ZodType<Value>): z.ZodOptional<z.ZodType<Value | undefined>> {
  return z
    .preprocess((value) => (isAbsent(value) ? undefined : value), schema.optional())
    .optional();
}

export const statusSchema = z.enum(['open', 'closed', 'full', 'tideClosed', 'unknown']);

export const featureSchema = z.object({
  id: textSchema,
  type: z.enum(['park', 'access', 'ramp', 'lifeguard', 'restroom', 'inletPark']),
  name: textSchema,
  town: textSchema,
  ...coordinatesShape,
  amenities: z
    .array(z.string().trim())
    .transform((amenities) => [...new Set(amenities)].filter(Boolean)),
  description: z.string().trim(),
  photoUrl: allowAbsent(httpUrlSchema),
  status: allowAbsent(statusSchema),
  statusReason: allowAbsent(textSchema),
  statusUpdatedAt: allowAbsent(instantSchema),
  lifeguardHours: allowAbsent(textSchema),
});

export const statusItemSchema = z.object({
  featureId: textSchema,
  status: statusSchema,
  reason: allowAbsent(textSchema),
  updatedAt: instantSchema,
});

export const tideStationSchema = z.object({
  id: textSchema,
  name: textSchema,
  ...coordinatesShape,
});

export const tidePointSchema = z.object({
  stationId: textSchema,
  time: instantSchema,
  heightFt: z.number().min(-60).max(60),
});

export const tideExtremeSchema = tidePointSchema.extend({ kind: z.enum(['high', 'low']) });

export const weatherHourSchema = z.object({
  ...coordinatesShape,
  time: instantSchema,
  airTempC: z.number().min(-90).max(60),
  windMs: z.number().min(0).max(150),
  windFromDeg: z.number().min(0).max(360),
  precipMm: z.number().min(0).max(2000),
  symbol: z.string().trim(),
});

export const cameraSchema = z.object({
  id: textSchema,
  name: textSchema,
  town: textSchema,
  streamUrl: httpUrlSchema,
  snapshotUrl: httpUrlSchema,
  online: z.boolean(),
});

export type Status = z.infer<typeof statusSchema>;
export type Feature = z.infer<typeof featureSchema>;
export type FeatureType = Feature['type'];
export type StatusItem = z.infer<typeof statusItemSchema>;
export type TideStation = z.infer<typeof tideStationSchema>;
export type TidePoint = z.infer<typeof tidePointSchema>;
export type TideExtreme = z.infer<typeof tideExtremeSchema>;
export type WeatherHour = z.infer<typeof weatherHourSchema>;
export type Camera = z.infer<typeof cameraSchema>;
export type Units = 'imperial' | 'metric';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface FeatureFeed {
  version: number;
  generatedAt: string;
  features: Feature[];
}

/** `points` and `extremes` are in ascending time order, with no repeated instant. */
export interface TideFeed {
  stations: TideStation[];
  points: TidePoint[];
  extremes: TideExtreme[];
}

/** A half-open interval of epoch milliseconds. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}
