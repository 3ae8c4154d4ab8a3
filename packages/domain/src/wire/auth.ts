import { z } from 'zod';
import { westernDigits } from '../text/digits';
import { idSchema } from '../text/fields';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('email.invalid').max(254, 'email.invalid'));

/** A sign-in code as it is typed or pasted: in any Indian script, with spaces or a dash. */
export const signInCodeSchema = z
  .string()
  .overwrite((text) => westernDigits(text).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), 'code.invalid');

const secretSchema = z.string().min(1).max(200);

export const codeRequestSchema = z.object({
  email: emailSchema,
  language: z.string().max(35).optional(),
});

export const verifyRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const refreshRequestSchema = z.object({ refreshToken: secretSchema });

export const grantSchema = z.object({
  account: z.object({ userId: idSchema, email: z.string().nullable() }),
  sessionToken: z.string(),
  /** A duration and not an instant, because the device's clock may be wrong. */
  expiresInMs: z.int(),
  refreshToken: z.string(),
});

export type Grant = z.infer<typeof grantSchema>;

export const doneSchema = z.object({ done: z.literal(true) });

export const DONE = { done: true } as const;

export const socialProviderSchema = z.enum(['google', 'apple']);

export type SocialProviderName = z.infer<typeof socialProviderSchema>;

export const socialProvidersSchema = z.object({ providers: z.array(socialProviderSchema) });

export const socialStartRequestSchema = z.object({
  provider: socialProviderSchema,
  returnUrl: z.string().max(500),
});

export const socialStartSchema = z.object({ url: z.string(), verifier: z.string() });

export type SocialStart = z.infer<typeof socialStartSchema>;

export const socialFinishRequestSchema = z.object({ code: secretSchema, verifier: secretSchema });
