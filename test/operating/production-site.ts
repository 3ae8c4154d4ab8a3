import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:https';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { text } from 'node:stream/consumers';
import { createServer } from 'node:tls';
import { promisify } from 'node:util';
import type { Fetch } from '@dealbook/api-client/http';
import { generate } from 'selfsigned';
import { startMailSink, type MailSink } from '../../dev/stack/mail-sink';
import { listen, LOOPBACK } from '../../dev/stack/ports';
import { createTestDatabase } from '../support/test-database';
import { createWebFolder } from './web-folder';

export interface Instance {
  url: string;
  logs: string[];
  /** Sends SIGTERM, and gives the exit status. */
  stop: () => Promise<unknown>;
}

export interface ProductionSite {
  certificate: string;
  /** Trusts the site's certificate and no other. */
  fetch: Fetch;
  mail: MailSink;
  startInstance: () => Promise<Instance>;
  remove: () => Promise<void>;
}

/** The built server and all that its settings name: a database, a certificate, SMTP over TLS. */
export async function createProductionSite(): Promise<ProductionSite> {
  await promisify(execFile)(process.execPath, ['build.js'], { cwd: 'apps/server' });
  const database = await createTestDatabase();
  const webRoot = await createWebFolder();
  const tlsFolder = await mkdtemp(join(tmpdir(), 'dealbook-tls-'));
  const tls = await writeCertificate(tlsFolder);
  const mail = await startMailSink('https://localhost');
  const mailOverTls = createServer(tls, (socket) => {
    pipeline(socket, connect(mail.smtp.port, LOOPBACK), socket, () => undefined);
  });
  const removal = new AbortController();
  const settings = {
    DATABASE_URL: database.url,
    SECRET: 'a secret that is long enough for production',
    PUBLIC_URL: 'https://localhost',
    SMTP_URL: `smtps://${LOOPBACK}:${await listen(mailOverTls)}`,
    MAIL_FROM: 'codes@dealbook.test',
    HOST: LOOPBACK,
    PORT: '0',
    LOG_LEVEL: 'info',
    WEB_ROOT: webRoot,
    TLS_CERT_FILE: join(tlsFolder, 'cert.pem'),
    TLS_KEY_FILE: join(tlsFolder, 'key.pem'),
    NODE_EXTRA_CA_CERTS: join(tlsFolder, 'cert.pem'),
  };

  return {
    certificate: tls.cert,
    fetch: fetchTrusting(tls.cert),
    mail,
    startInstance: () => startInstance(settings, removal.signal),
    async remove() {
      removal.abort();
      mailOverTls.close();
      await Promise.all([mail.stop(), database.drop()]);
      await Promise.all([webRoot, tlsFolder].map((folder) => rm(folder, { recursive: true })));
    },
  };
}

async function writeCertificate(folder: string): Promise<{ cert: string; key: string }> {
  const { cert, private: key } = await generate([{ name: 'commonName', value: LOOPBACK }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: LOOPBACK }] }],
  });
  await writeFile(join(folder, 'cert.pem'), cert);
  await writeFile(join(folder, 'key.pem'), key);
  return { cert, key };
}

function fetchTrusting(ca: string): Fetch {
  return (url, { body, ...options }) =>
    new Promise((resolve, reject) => {
      request(url, { ...options, ca }, (response) => {
        resolve({ status: response.statusCode ?? 0, text: () => text(response) });
      })
        .on('error', reject)
        .end(body);
    });
}

function startInstance(settings: Record<string, string>, signal: AbortSignal): Promise<Instance> {
  const child = spawn(process.execPath, ['apps/server/dist/main.js'], {
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
    signal,
  });
  const exited = once(child, 'close').then(([status]: unknown[]) => status);
  const logs: string[] = [];

  function stop(): Promise<unknown> {
    child.kill('SIGTERM');
    return exited;
  }

  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logs.push(line);
      const url = /listening at (https:[^"]+)/.exec(line)?.[1];
      if (url) resolve({ url, logs, stop });
    });
    exited.then(() => {
      reject(new Error('The server exited before it listened'));
    }, reject);
  });
}
