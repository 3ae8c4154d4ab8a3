import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { SmtpServer } from '../auth/smtp-delivery';

function isLocal(url: URL): boolean {
  return ['localhost', '127.0.0.1', '[::1]'].includes(url.hostname);
}

/** Text that `read` turns into a value. If it throws or gives null, the setting is refused. */
function parsed<Value>(
  message: string,
  read: (text: string) => Value | null,
): z.ZodType<Value, string> {
  function readOrNull(text: string): Value | null {
    try {
      return read(text);
    } catch {
      // The cause is not shown, because it may quote a password.
      return null;
    }
  }
  return z
    .string(message)
    .transform<unknown>(readOrNull)
    .pipe(z.custom<Value>((value) => value !== null, message));
}

export const originSetting = parsed(
  'must be an HTTPS or localhost address with no path, such as https://deals.example.com',
  (text) => {
    const url = new URL(text);
    const safe = url.protocol === 'https:' || (url.protocol === 'http:' && isLocal(url));
    return safe && url.href === `${url.origin}/` ? url.origin : null;
  },
);

export const smtpSetting = parsed(
  'must look like smtp://user:password@host:587 or smtps://user:password@host:465',
  (text): SmtpServer | null => {
    const url = new URL(text);
    if (!/^smtps?:$/.test(url.protocol) || !url.hostname || url.search) return null;
    const secure = url.protocol === 'smtps:';
    const user = decodeURIComponent(url.username);
    return {
      host: url.hostname.replace(/^\[|\]$/g, ''),
      port: Number(url.port) || (secure ? 465 : 587),
      secure,
      requireTLS: !isLocal(url),
      auth: user ? { user, pass: decodeURIComponent(url.password) } : undefined,
    };
  },
);

export const fileSetting = parsed('must name a readable file', (path) =>
  readFileSync(path, 'utf8'),
);

export const ecKeyFileSetting = parsed('must name a readable P-256 private key (.p8)', (path) => {
  const key = createPrivateKey(readFileSync(path));
  return key.asymmetricKeyDetails?.namedCurve === 'prime256v1' ? key : null;
});

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

export const proxiesSetting = parsed(
  'must list the proxies’ addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
  (text) => text.split(',').map((proxy) => proxySchema.parse(proxy.trim())),
);
