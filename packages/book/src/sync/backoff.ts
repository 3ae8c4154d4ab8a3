import type { Clock } from '../ports/clock';

const FIRST_WAITS_MS = [1000, 5000, 30_000];
const LATER_WAIT_MS = 300_000;

interface Backoff {
  /** Tries again after the next wait, unless a try is already due. */
  schedule: () => void;
  reset: () => void;
}

export function createBackoff(clock: Clock, attempt: () => void): Backoff {
  let failures = 0;
  let cancel: (() => void) | null = null;
  return {
    schedule() {
      cancel ??= clock.after(FIRST_WAITS_MS[failures++] ?? LATER_WAIT_MS, () => {
        cancel = null;
        attempt();
      });
    },
    reset() {
      cancel?.();
      cancel = null;
      failures = 0;
    },
  };
}
