import { failureText } from '@dealbook/server/operating/failure-text';
import { freePort } from './stack/ports';

export async function choosePort(script: string, setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting] || usual);
  return freePort(port).catch(() => {
    throw new Error(
      `Port ${port} is not free. Choose another: ${setting}=${usual + 1} npm run ${script}`,
    );
  });
}

/** From now on a signal settles this, and no longer ends the process. */
export function interruption(): Promise<unknown> {
  return new Promise((heard) =>
    process.on('SIGINT', heard).on('SIGTERM', heard).on('SIGHUP', heard),
  );
}

export function reportFailure(error: unknown): void {
  console.error(`Deal Book cannot run. ${failureText(error)}`);
  process.exitCode = 1;
}
