import { z } from 'zod';
import { readDisposableJson, writeJson } from './jsonStorage';
import { LOG_KEY } from './storageKeys';

const MAX_ENTRY_COUNT = 100;
const MAX_MESSAGE_LENGTH = 300;

const logSchema = z.array(z.object({ time: z.string(), message: z.string() }));

// Appends are serialised because each one reads and then rewrites the whole log.
let lastAppend: Promise<unknown> = Promise.resolve();

/** Appends to the on-device diagnostic log, which keeps the newest `MAX_ENTRY_COUNT` entries. */
export function appendToLog(messages: readonly string[]): void {
  if (messages.length === 0) return;
  const time = new Date().toISOString();
  const newEntries = messages
    .slice(-MAX_ENTRY_COUNT)
    .map((message) => ({ time, message: message.slice(0, MAX_MESSAGE_LENGTH) }));
  lastAppend = lastAppend.then(async () => {
    const entries = (await readDisposableJson(LOG_KEY, logSchema)) ?? [];
    await writeJson(LOG_KEY, [...entries, ...newEntries].slice(-MAX_ENTRY_COUNT));
  });
}
