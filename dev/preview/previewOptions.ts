import { z } from 'zod';
import { DEFAULT_FEED_PORT } from '../feed/feedPort';

const previewOptionsSchema = z.object({
  location: z
    .enum(['granted', 'denied', 'undetermined', 'servicesOff', 'noFix'])
    .default('granted'),
  notifications: z.enum(['granted', 'denied', 'undetermined']).default('granted'),
  network: z.enum(['online', 'offline']).default('online'),
  mapsApp: z.enum(['installed', 'missing']).default('installed'),
  mapKey: z.enum(['present', 'missing']).default('present'),
  fontScale: z.coerce.number().min(0.5).max(4).default(1),
  feedPort: z.coerce.number().int().default(DEFAULT_FEED_PORT),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** Reads the simulated device's state from the page's query string. */
export function readPreviewOptions(): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
}
