import { deriveKeys } from '@dealbook/server/auth/keys';
import { createSmtpDelivery } from '@dealbook/server/auth/smtp-delivery';
import { createLogger } from '@dealbook/server/operating/logger';
import { startServer, type RunningServer } from '@dealbook/server/start';
import { startMailSink, type MailSink, type SentCode } from './mail-sink';
import { startOidcProvider, type LocalOidcProvider } from './oidc-provider';
import { freePort, LOOPBACK } from './ports';

interface StackOptions {
  /** A database that exists. */
  databaseUrl: string;
  /** Any free one unless given. */
  port?: number;
  /** This machine's address on the network. Without it the server listens on loopback alone. */
  lanAddress?: string;
  /** A web export for the server to serve. */
  webRoot?: string;
  /** Where the browser app is, if something else serves it. */
  webOrigin?: string;
  onCode?: (sent: SentCode) => void;
}

export interface Stack {
  /** The server's public URL. */
  url: string;
  server: RunningServer;
  mail: MailSink;
  oidc: LocalOidcProvider;
  stop: () => Promise<void>;
}

/** The real server, sending real mail to a local sink and signing in at a local OIDC provider. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const port = await freePort(options.port);
  const url = `http://${options.lanAddress ?? LOOPBACK}:${port}`;
  const webOrigin = options.webOrigin ?? url;
  const mail = await startMailSink(webOrigin, options.onCode);
  const oidc = await startOidcProvider(url);
  const stopStandIns = (): Promise<unknown> => Promise.all([mail.stop(), oidc.stop()]);

  const server = await startServer(
    {
      databaseUrl: options.databaseUrl,
      clock: Date,
      // Fixed, so that a restart signs nobody out.
      keys: deriveKeys('a secret for development only'),
      logger: createLogger('warn'),
      codeDelivery: createSmtpDelivery(mail.smtp, 'Deal Book <codes@dealbook.test>'),
      socialProviders: oidc.socialProviders,
      publicUrl: url,
      webOrigin,
      webRoot: options.webRoot,
    },
    { host: options.lanAddress ? '0.0.0.0' : LOOPBACK, port },
  ).catch(async (error: unknown) => {
    await stopStandIns();
    throw error;
  });

  return {
    url,
    server,
    mail,
    oidc,
    stop: async () => {
      await server.stop();
      await stopStandIns();
    },
  };
}
