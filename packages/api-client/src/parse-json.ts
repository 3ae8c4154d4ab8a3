import type { z } from 'zod';

/** Null unless `text` is JSON of this shape. */
export function parseJson<Value>(schema: z.ZodType<Value>, text: unknown): Value | null {
  try {
    return typeof text === 'string' ? schema.parse(JSON.parse(text)) : null;
  } catch {
    return null;
  }
}
