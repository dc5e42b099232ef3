import { FEED_TIMEOUT_MS } from '@/constants/intervals';

export type FetchFunction = (url: string, init: RequestInit) => Promise<Response>;

const MAX_BODY_BYTES = 5_000_000;

function assertBodySize(url: string, byteCount: number): void {
  if (byteCount > MAX_BODY_BYTES) {
    throw new Error(`GET ${url} returned ${byteCount} bytes; the limit is ${MAX_BODY_BYTES}`);
  }
}

async function readJsonBody(url: string, response: Response): Promise<unknown> {
  if (!response.ok) throw new Error(`GET ${url} returned HTTP ${response.status}`);
  assertBodySize(url, Number(response.headers.get('Content-Length')));
  const body = await response.arrayBuffer();
  assertBodySize(url, body.byteLength);
  return JSON.parse(new TextDecoder().decode(body));
}

/** Reads `url` as JSON, with no cookies and no HTTP cache, within the time and size limits. */
export async function fetchJson(url: string, fetchFunction: FetchFunction): Promise<unknown> {
  const controller = new AbortController();
  const request = fetchFunction(url, {
    credentials: 'omit',
    headers: { Accept: 'application/json', 'Cache-Control': 'no-cache' },
    signal: controller.signal,
  }).then((response) => readJsonBody(url, response));

  // An abort signal alone is insufficient: on Android, expo/fetch never settles a body read
  // that is aborted or that fails part-way.
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`GET ${url} exceeded the timeout of ${FEED_TIMEOUT_MS} ms`)),
      FEED_TIMEOUT_MS,
    );
  });

  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    controller.abort();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
