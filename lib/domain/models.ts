import { z } from 'zod';
import { COUNTY_BOUNDS } from '@/constants/county';

const textSchema = z.string().trim().min(1);
const httpUrlSchema = textSchema.regex(/^https?:\/\/[^\s/]/i);
const coordinatesShape = {
  lat: z.number().min(COUNTY_BOUNDS.south).max(COUNTY_BOUNDS.north),
  lon: z.number().min(COUNTY_BOUNDS.west).max(COUNTY_BOUNDS.east),
};

/** An ISO 8601 time with `Z` or an offset, normalised to the form that `Date.parse` guarantees. */
export const instantSchema = z
  .string()
  .trim()
  .overwrite((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(
    z.union([z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })]),
  );

/** Accepts the values of `schema` in any letter case, and with surrounding whitespace. */
function ignoreCase<Value extends string>(
  schema: z.ZodType<Value> & { options: Value[] },
): z.ZodType<Value> {
  const valuesByLowerCase = new Map(schema.options.map((value) => [value.toLowerCase(), value]));
  return z.preprocess(
    (value) =>
      typeof value === 'string' ? valuesByLowerCase.get(value.trim().toLowerCase()) : value,
    schema,
  );
}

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
  type: ignoreCase(z.enum(['park', 'access', 'ramp', 'lifeguard', 'restroom', 'inletPark'])),
  name: textSchema,
  town: textSchema,
  ...coordinatesShape,
  amenities: z
    .array(z.string().trim())
    .transform((amenities) => [...new Set(amenities)].filter(Boolean)),
  description: z.string().trim(),
  photoUrl: allowAbsent(httpUrlSchema),
  status: allowAbsent(ignoreCase(statusSchema)),
  statusReason: allowAbsent(textSchema),
  statusUpdatedAt: allowAbsent(instantSchema),
  lifeguardHours: allowAbsent(textSchema),
});

export const statusItemSchema = z.object({
  featureId: textSchema,
  status: ignoreCase(statusSchema),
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

export const tideExtremeSchema = tidePointSchema.extend({
  kind: ignoreCase(z.enum(['high', 'low'])),
});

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
