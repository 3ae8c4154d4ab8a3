import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { discovery } from 'openid-client';
import { deriveKeys } from './auth/keys';
import { createSmtpDelivery } from './auth/smtp-delivery';
import {
  appleProvider,
  googleProvider,
  type Discover,
  type SocialProviders,
} from './auth/social/providers';
import { failureText } from './operating/failure-text';
import { createLogger } from './operating/logger';
import { readSettings, type Settings } from './operating/settings';
import { startServer } from './start';

const PROVIDER_TIMEOUT_SECONDS = 8;

function socialProviders(settings: Settings): SocialProviders {
  const discover: Discover = (issuer, clientId, secret) =>
    discovery(issuer, clientId, secret, undefined, { timeout: PROVIDER_TIMEOUT_SECONDS });
  const providers: SocialProviders = {};

  const { GOOGLE_CLIENT_ID: googleId, GOOGLE_CLIENT_SECRET: clientSecret } = settings;
  if (googleId && clientSecret) {
    providers.google = googleProvider({ clientId: googleId, clientSecret }, discover);
  }
  const { APPLE_CLIENT_ID: clientId, APPLE_TEAM_ID: teamId } = settings;
  const { APPLE_KEY_ID: keyId, APPLE_KEY_FILE: privateKey } = settings;
  if (clientId && teamId && keyId && privateKey) {
    providers.apple = appleProvider({ clientId, teamId, keyId, privateKey }, discover);
  }
  return providers;
}

function webRoot(settings: Settings): string {
  const root = resolve(settings.WEB_ROOT ?? join(import.meta.dirname, '../../mobile/dist'));
  if (!existsSync(join(root, 'index.html'))) {
    throw new Error(`There is no browser app in ${root}. Run \`npm run build\`, or set WEB_ROOT.`);
  }
  return root;
}

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = settings;
  const logger = createLogger(settings.LOG_LEVEL);
  const server = await startServer(
    {
      logger,
      clock: Date,
      databaseUrl: settings.DATABASE_URL,
      keys: deriveKeys(settings.SECRET),
      codeDelivery: createSmtpDelivery(settings.SMTP_URL, settings.MAIL_FROM),
      socialProviders: socialProviders(settings),
      publicUrl: settings.PUBLIC_URL,
      webOrigin: settings.WEB_ORIGIN ?? settings.PUBLIC_URL,
      webRoot: webRoot(settings),
      trustedProxies: settings.TRUST_PROXY,
      tls: cert === undefined || key === undefined ? undefined : { cert, key },
    },
    { host: settings.HOST, port: settings.PORT },
  );

  const signal = await new Promise((heard) => process.on('SIGINT', heard).on('SIGTERM', heard));
  logger.info({ signal }, 'stopping');
  await server.stop();
  logger.info('stopped');
}

main().catch((error: unknown) => {
  process.stderr.write(`Deal Book cannot run. ${failureText(error)}\n`);
  process.exitCode = 1;
});
