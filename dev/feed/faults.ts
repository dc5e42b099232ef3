export const ENDPOINTS = [
  'features',
  'version',
  'statuses',
  'tides',
  'weather',
  'cameras',
] as const;
export type Endpoint = (typeof ENDPOINTS)[number];

/** The ways in which a real county feed has failed. */
export const FAULT_RESPONSES = {
  /** The headers arrive and the body never ends. */
  slow: () =>
    new Response(
      new ReadableStream({ start: (controller) => controller.enqueue(Buffer.from('[')) }),
    ),
  refusing: () => new Response('Service Unavailable', { status: 503 }),
  malformed: () => Response.json({ error: { code: 500 } }),
} satisfies Record<string, () => Response>;

export type Fault = keyof typeof FAULT_RESPONSES;
