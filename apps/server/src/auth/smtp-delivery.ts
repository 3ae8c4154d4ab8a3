import { createTransport } from 'nodemailer';
import type { CodeDelivery } from './code-delivery';
import { codeEmail } from './code-email';

// Below the app's own limit, so that it hears of a stalled mail server from us.
const STALL_LIMIT_MS = 8000;

export interface SmtpServer {
  host: string;
  port: number;
  /** TLS from the first byte. */
  secure: boolean;
  /** Send nothing unless STARTTLS succeeds. */
  requireTLS: boolean;
  auth?: { user: string; pass: string };
}

export function createSmtpDelivery(server: SmtpServer, from: string): CodeDelivery {
  const transport = createTransport({
    ...server,
    // A relay on this machine tends to offer STARTTLS with a certificate that nobody signed.
    ignoreTLS: !server.requireTLS,
    connectionTimeout: STALL_LIMIT_MS,
    greetingTimeout: STALL_LIMIT_MS,
    socketTimeout: STALL_LIMIT_MS,
  });
  return {
    async send(message) {
      await transport.sendMail({ from, to: message.email, ...codeEmail(message) });
    },
  };
}
