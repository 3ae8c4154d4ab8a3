import { z } from 'zod';

// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Lower case only, because PostgreSQL hands every UUID back in lower case. */
export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

/** Milliseconds since 1970. */
export const instantSchema = z.int().min(0).max(8.64e15);

/** Text that may be empty. Messages here and in every schema are keys that the app translates. */
export function boundedText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, 'text.tooLong')
    .refine((text) => !UNSTORABLE.test(text), 'text.unreadable');
}

export function requiredText(maxLength: number): z.ZodString {
  return boundedText(maxLength).min(1, 'text.required');
}

/** Text that is stored as null when it is empty. */
export function optionalText(maxLength: number): z.ZodType<string | null, string | null> {
  return boundedText(maxLength)
    .nullable()
    .transform((text) => (text === '' ? null : text));
}
