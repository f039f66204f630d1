import type { z } from 'zod';

import { mapInChunks } from '../chunking';
import { ImportError, quoteValue } from './importError';

/** Validates `value`. `location` names it in the message of the `ImportError` for an invalid one. */
export function parseValue<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  location: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const path = result.error.issues[0]?.path ?? [];
  const invalidValue = path.reduce(
    (parent, key) => (parent as Record<PropertyKey, unknown> | undefined)?.[key],
    value,
  );
  const fieldName = quoteValue(path.join('.'));
  const valueText = typeof invalidValue === 'string' ? invalidValue : JSON.stringify(invalidValue);
  let cause = 'is damaged';
  if (path.length > 0) {
    cause =
      invalidValue === undefined || invalidValue === null
        ? `has no ${fieldName}`
        : `has a ${fieldName} that Evenday can’t use: ${quoteValue(valueText)}`;
  }
  throw new ImportError(`${location} ${cause}. Export the file again and choose the new copy.`);
}

/** Validates each of `items`, which messages call `itemName` and number from 1. */
export function parseItems<Output>(
  schema: z.ZodType<Output>,
  items: readonly unknown[],
  itemName: string,
): Promise<Output[]> {
  return mapInChunks(items, (item, index) => parseValue(schema, item, `${itemName} ${index + 1}`));
}
