import type { ZodType } from 'zod';

/** Returns null if `text` is absent, is not JSON or does not match `schema`. */
export function parseJson<Value>(
  text: string | null | undefined,
  schema: ZodType<Value>,
): Value | null {
  if (typeof text !== 'string') return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
