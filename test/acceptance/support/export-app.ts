import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT = path.join(import.meta.dirname, '../../..');

export const DEV_APP = 'dev/app';

export function exportFolder(workspace: string) {
  return path.join(ROOT, workspace, 'dist');
}

/** With no `EXPO_PUBLIC_` setting, the app talks to whichever server serves it. */
export async function exportForWeb(workspace: string) {
  const inherited = Object.entries(process.env).filter(
    ([name]) => !name.startsWith('EXPO_PUBLIC_'),
  );
  await promisify(execFile)('npm', ['run', 'build:web', '--workspace', workspace], {
    cwd: ROOT,
    env: { ...Object.fromEntries(inherited), EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export default async function exportApp() {
  if (!process.env.REUSE_EXPORT) await exportForWeb(DEV_APP);
}
