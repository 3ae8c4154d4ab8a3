import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

interface ExpoOptions {
  /** The Expo project's folder, beside this file. */
  project: 'app' | 'demo';
  port: number;
  lan: boolean;
  /** The `EXPO_PUBLIC_` settings that the app reads. */
  settings: Record<string, string>;
}

interface Expo {
  /** Prints the notes and the address once the app is served, and fails if Expo stops. */
  serve: (notes: string[]) => Promise<never>;
  stop: () => Promise<void>;
}

/** Expo's dev server for the app with stand-ins, set to need no internet. */
export function startExpo({ project, port, lan, settings }: ExpoOptions): Expo {
  const folder = join(import.meta.dirname, project);
  const url = `http://localhost:${port}`;
  const cli = createRequire(join(folder, 'package.json')).resolve('expo/bin/cli');
  const flags = ['--web', '--dev-client', '--port', String(port), lan ? '--lan' : '--localhost'];
  const child = spawn(process.execPath, [cli, 'start', ...flags], {
    cwd: folder,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      ...settings,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
  });
  const running = new AbortController();
  const exited = once(child, 'exit').finally(() => {
    running.abort(new Error('Expo stopped before it served the app.'));
  });

  return {
    async serve(notes) {
      await untilServed(url, running.signal);
      console.log(['', ...notes, `Deal Book is ready at ${url}`].join('\n'));
      await exited;
      throw new Error('Expo stopped.');
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}

async function untilServed(url: string, signal: AbortSignal): Promise<void> {
  let page: Response | null = null;
  while (!page) {
    await sleep(250);
    signal.throwIfAborted();
    page = await fetch(url, { headers: { accept: 'text/html' } }).catch(() => null);
  }
  const script = /<script[^>]* src="([^"]+\.bundle[^"]*)"/.exec(await page.text())?.[1];
  if (!script) throw new Error(`${url} does not serve the app.`);
  const bundle = await fetch(new URL(script.replaceAll('&amp;', '&'), url), { signal });
  await bundle.arrayBuffer();
  if (!bundle.ok) throw new Error('The app could not be bundled. Expo says why above.');
}
