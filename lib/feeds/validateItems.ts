import { z } from 'zod';
import { appendToLog } from '@/lib/storage/localLog';

const MAX_ITEM_COUNT = 10_000;

const identifierSchema = z.string().trim().optional().catch(undefined);
const identifiersSchema = z
  .object({ featureId: identifierSchema, id: identifierSchema, time: identifierSchema })
  .catch({});

interface ValidationResult<Item> {
  items: Item[];
  invalidItemIds: Set<string>;
}

function getItemId(item: unknown, index: number): string {
  const { featureId, id, time } = identifiersSchema.parse(item);
  return featureId ?? id ?? time ?? `at index ${index}`;
}

/**
 * Validates each item of `list`, and drops and logs those that fail `schema`.
 * Throws when `list` is not an array or exceeds `MAX_ITEM_COUNT`.
 */
export function validateItems<Item>(
  listName: string,
  list: unknown,
  schema: z.ZodType<Item>,
): ValidationResult<Item> {
  if (!Array.isArray(list)) {
    throw new TypeError(`Expected ${listName} to be an array, received: ${typeof list}`);
  }
  if (list.length > MAX_ITEM_COUNT) {
    throw new RangeError(`${listName} has ${list.length} items; the limit is ${MAX_ITEM_COUNT}`);
  }

  const items: Item[] = [];
  const invalidItemIds = new Set<string>();
  const messages: string[] = [];
  list.forEach((item: unknown, index) => {
    const result = schema.safeParse(item);
    if (result.success) {
      items.push(result.data);
      return;
    }
    const itemId = getItemId(item, index);
    const fields = result.error.issues.map(({ path }) => path.join('.') || 'type').join(', ');
    invalidItemIds.add(itemId);
    messages.push(`Dropped ${listName} item ${itemId}: invalid ${fields}`);
  });
  appendToLog(messages);
  return { items, invalidItemIds };
}
