import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { SmtpServer } from '@dealbook/server/auth/smtp-delivery';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { closeHttp, listen, LOOPBACK } from './ports';

export interface SentCode {
  email: string;
  code: string;
}

export interface MailSink {
  smtp: SmtpServer;
  /** Answers `GET /latest-code`, with an optional `?email=`, as `latestCode` does. */
  url: string;
  latestCode: (email?: string) => SentCode | null;
  /** The text of the latest e-mail. */
  latestText: () => string | null;
  stop: () => Promise<void>;
}

/** A real SMTP server that keeps what it is sent. Only pages at `readerOrigin` may read it. */
export async function startMailSink(
  readerOrigin: string,
  onCode?: (sent: SentCode) => void,
): Promise<MailSink> {
  const mails: { sent: SentCode; text: string }[] = [];

  async function keep(raw: Buffer): Promise<void> {
    const { to, text = '' } = await PostalMime.parse(raw);
    const sent = { email: to?.[0]?.address ?? '', code: /\d{6}/.exec(text)?.[0] ?? '' };
    mails.push({ sent, text });
    onCode?.(sent);
  }

  function latestCode(email?: string): SentCode | null {
    const wanted = email?.trim().toLowerCase();
    return mails.findLast(({ sent }) => !wanted || sent.email === wanted)?.sent ?? null;
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, done) =>
      void buffer(stream)
        .then(keep)
        .then(() => {
          done();
        }, done),
  });
  // A sender that is killed in mid-message is no reason for the sink to stop.
  smtp.on('error', () => undefined);

  const http = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    const found = pathname === '/latest-code';
    response.writeHead(found ? 200 : 404, {
      'content-type': 'application/json',
      'cache-control': 'no-store',
      'access-control-allow-origin': readerOrigin,
    });
    response.end(JSON.stringify(found ? latestCode(searchParams.get('email') ?? undefined) : null));
  });

  return {
    smtp: { host: LOOPBACK, port: await listen(smtp.server), secure: false, requireTLS: false },
    url: `http://${LOOPBACK}:${await listen(http)}`,
    latestCode,
    latestText: () => mails.at(-1)?.text ?? null,
    async stop() {
      await Promise.all([
        closeHttp(http),
        new Promise<void>((closed) => {
          smtp.close(closed);
        }),
      ]);
    },
  };
}
