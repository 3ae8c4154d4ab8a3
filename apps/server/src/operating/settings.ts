import { z } from 'zod';
import {
  ecKeyFileSetting,
  fileSetting,
  originSetting,
  proxiesSetting,
  smtpSetting,
} from './setting-schemas';

const SECRET_RULE = 'must be at least 32 random characters: try `openssl rand -base64 32`';
const SENDER_RULE = 'must be an address, such as Deal Book <codes@example.com>';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('must look like postgres://user:password@host/dealbook')
    .regex(/^postgres(ql)?:\/\//),
  SECRET: z.string(SECRET_RULE).min(32),
  PUBLIC_URL: originSetting,
  SMTP_URL: smtpSetting,
  MAIL_FROM: z.string(SENDER_RULE).regex(/\S@\S/),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  TRUST_PROXY: proxiesSetting.optional(),
  TLS_CERT_FILE: fileSetting.optional(),
  TLS_KEY_FILE: fileSetting.optional(),
  WEB_ROOT: z.string().optional(),
  WEB_ORIGIN: originSetting.optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
    .default('info'),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: ecKeyFileSetting.optional(),
});

/** A `_FILE` setting holds what its file contains. */
export type Settings = z.infer<typeof settingsSchema>;

const ALL_OR_NONE: (keyof Settings)[][] = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['GOOGLE_CLIENT_ID', 'GOOGLE_CLIENT_SECRET'],
  ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_KEY_FILE'],
];

/** Fails with every problem at once, and quotes no value. An empty setting counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = settingsSchema.safeParse(given);
  const problems =
    result.error?.issues.map(({ path, message }) => `${path.join()} ${message}`) ?? [];
  for (const group of ALL_OR_NONE) {
    const present = group.find((name) => given[name]);
    const missing = group.filter((name) => !given[name]);
    if (present)
      problems.push(...missing.map((name) => `${name} must be set along with ${present}`));
  }
  if (!result.success || problems.length > 0) {
    throw new Error(['Check these settings:', ...problems].join('\n  '));
  }
  return result.data;
}
